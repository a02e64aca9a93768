import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

const FOLDERS = ['apps/client', 'apps/server', 'packages/contract', 'packages/domain'];
const SOURCE = /(?<!\.(test|access|test-support))\.tsx?$/;

/** Reads the English out of the source, without running it: the app's needs React Native. */
export function readSourceWords() {
  const screens: Record<string, Record<string, string>> = {};
  const literals = new Set<string>();
  /** Those that are handed straight to a translating function. The type checker finds the rest. */
  const sentences = new Set<string>();

  function visit(node: ts.Node, inApp: boolean) {
    if (ts.isStringLiteralLike(node)) literals.add(node.text);
    if (ts.isCallExpression(node) && ts.isIdentifier(node.expression)) {
      const [first, second] = node.arguments;
      const name = node.expression.text;
      if (name === 'defineStrings') {
        const strings = second.properties.map((one) => [one.name.text, one.initializer.text]);
        if (screens[first.text]) throw new Error(`Two files define the strings of ${first.text}.`);
        screens[first.text] = Object.fromEntries(strings);
      } else if (!inApp && /^(t|phrase|saying)$/.test(name) && ts.isStringLiteral(first)) {
        sentences.add(first.text);
      }
    }
    ts.forEachChild(node, (child) => visit(child, inApp));
  }

  for (const folder of FOLDERS) {
    for (const name of readdirSync(join(folder, 'src'), { recursive: true })) {
      if (!SOURCE.test(name)) continue;
      const text = readFileSync(join(folder, 'src', name), 'utf8');
      visit(ts.createSourceFile(name, text, ts.ScriptTarget.Latest), folder === 'apps/client');
    }
  }
  return { screens, literals, sentences };
}
