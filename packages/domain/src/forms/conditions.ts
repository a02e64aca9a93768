import type { Condition, ConditionTest, FieldDef, FormValue, Problem } from './field';
import { conditionTests } from './field-rules';
import { optionsOf, positionIn } from './options';
import { checkOf, choicesOf, isAnswered } from './values';

const comparisons: Partial<Record<ConditionTest, (answer: number, bound: number) => boolean>> = {
  above: (answer, bound) => answer > bound,
  atLeast: (answer, bound) => answer >= bound,
  below: (answer, bound) => answer < bound,
  atMost: (answer, bound) => answer <= bound,
};

/** A field with no answer meets only `blank`, so that "is not" waits for an answer. */
export function meets({ test, value: wanted }: Condition, value: FormValue): boolean {
  if (!isAnswered(value)) return test === 'blank';
  if (test === 'answered' || test === 'blank') return test === 'answered';
  const compare = comparisons[test];
  if (compare) return compare(Number(value), Number(wanted));
  const one = typeof value === 'string' ? value : checkOf(value)?.result;
  const chosen = one === undefined ? choicesOf(value) : [one];
  const found = Array.isArray(wanted) && chosen.some((option) => positionIn(wanted, option) >= 0);
  return found === (test === 'is');
}

/** What is wrong with asking this of `source`. */
export function testProblem({ test, value }: Condition, source: FieldDef): Problem | undefined {
  const { label } = source;
  if (!conditionTests(source.type).includes(test)) {
    return { message: '“{{label}}” cannot be tested in this way.', values: { label } };
  }
  if (comparisons[test]) {
    return Number.isFinite(value) ? undefined : { message: 'Give a number to compare with.' };
  }
  if (test !== 'is' && test !== 'isNot') return undefined;
  if (!Array.isArray(value) || value.length === 0)
    return { message: 'Choose at least one answer.' };
  const option = value.find((wanted) => positionIn(optionsOf(source), wanted) < 0);
  return option === undefined
    ? undefined
    : { message: '“{{label}}” has no option “{{option}}”.', values: { label, option } };
}
