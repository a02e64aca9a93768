import type { RuleSentence } from '@safety/language';
import Big from 'big.js';
import jsep from 'jsep';
import {
  addSkippingBlanks,
  BAD_PLACES,
  bounded,
  isPlaces,
  negate,
  operations,
  round,
  type Outcome,
} from './arithmetic';
import type { Problem } from './field';

const MAX_LENGTH = 2000;
const MAX_DEPTH = 50;
const GRAMMAR = 'Use numbers, field keys, + − × ÷, brackets, sum(…) and round(x, n).';

type Evaluate = (valueOf: (key: string) => Outcome) => Outcome;

export interface Formula {
  /** The keys of the fields that it uses. */
  keys: readonly string[];
  /** Those of them that stand anywhere but as a whole term of `sum()`, where a column may stand. */
  bareKeys: ReadonlySet<string>;
  /** A measure of the work in one evaluation. */
  operations: number;
  evaluate: Evaluate;
}

interface Uses {
  keys: Set<string>;
  bareKeys: Set<string>;
  operations: number;
}

class NotAFormula extends Error {
  constructor(readonly reason: RuleSentence) {
    super(reason);
  }
}

function depthOf(text: string): number {
  let depth = 0;
  let deepest = 0;
  for (const character of text) {
    if (character === '(') deepest = Math.max(deepest, ++depth);
    if (character === ')') depth--;
  }
  return deepest;
}

function compileCall(call: jsep.CallExpression, uses: Uses): Evaluate {
  const isSum = call.callee.name === 'sum';
  const terms = call.arguments.map((argument) => compileNode(argument, uses, isSum));
  const [x, n, ...more] = terms;
  if (isSum && x) {
    return (valueOf) =>
      terms.reduce<Outcome>((total, term) => addSkippingBlanks(total, term(valueOf)), null);
  }
  if (call.callee.name === 'round' && x && n && more.length === 0) {
    const places = call.arguments[1]?.value;
    if (typeof places === 'number' && !isPlaces(places)) throw new NotAFormula(BAD_PLACES);
    return (valueOf) => round(x(valueOf), n(valueOf));
  }
  throw new NotAFormula(GRAMMAR);
}

/** jsep reads far more than our grammar, so whatever is not named here is refused. */
function compileNode(expression: jsep.Expression, uses: Uses, summed = false): Evaluate {
  uses.operations++;
  const node = expression as jsep.CoreExpression;
  if (node.type === 'Literal' && typeof node.value === 'number' && !/e/i.test(node.raw)) {
    const constant = bounded(new Big(node.raw));
    return () => constant;
  }
  if (node.type === 'Identifier') {
    const { name } = node;
    uses.keys.add(name);
    if (!summed) uses.bareKeys.add(name);
    return (valueOf) => valueOf(name);
  }
  if (node.type === 'UnaryExpression' && ['+', '-'].includes(node.operator)) {
    const argument = compileNode(node.argument, uses);
    return node.operator === '+' ? argument : (valueOf) => negate(argument(valueOf));
  }
  if (node.type === 'BinaryExpression') {
    const operate = operations[node.operator];
    const left = compileNode(node.left, uses);
    const right = compileNode(node.right, uses);
    if (operate) return (valueOf) => operate(left(valueOf), right(valueOf));
  }
  if (node.type === 'CallExpression') return compileCall(node, uses);
  throw new NotAFormula(GRAMMAR);
}

export function compileFormula(text: string): Formula | Problem {
  if (text.trim() === '') return { message: 'Give a formula.' };
  if (text.length > MAX_LENGTH) {
    return { message: 'Use at most {{max}} characters.', values: { max: MAX_LENGTH } };
  }
  if (depthOf(text) > MAX_DEPTH) {
    return { message: 'Nest brackets at most {{max}} deep.', values: { max: MAX_DEPTH } };
  }
  const plain = text.replace(/−/g, '-').replace(/×/g, '*').replace(/÷/g, '/').replace(/\s/g, ' ');
  // jsep would take a space for a comma, and so read sum(1 000) as 1 + 0.
  if (/[^\w .,()*/+-]|[\w.)] +[\w.]/.test(plain)) return { message: GRAMMAR };
  try {
    const uses: Uses = { keys: new Set(), bareKeys: new Set(), operations: 0 };
    const evaluate = compileNode(jsep(plain), uses);
    return { keys: [...uses.keys], bareKeys: uses.bareKeys, operations: uses.operations, evaluate };
  } catch (error) {
    if (error instanceof NotAFormula) return { message: error.reason };
    const position = Math.min(((error as { index?: number }).index ?? 0) + 1, text.length);
    return {
      message: 'The formula cannot be read at character {{position}}.',
      values: { position },
    };
  }
}
