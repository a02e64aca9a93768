import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { languageOf, LANGUAGES } from './languages';
import { readSourceWords } from './source-words.test-support';

const source = readSourceWords();

const flat = (namespaces) =>
  Object.fromEntries(
    Object.entries(namespaces).flatMap(([namespace, strings]) =>
      Object.entries(strings).map(([key, text]) => [`${namespace} ${key}`, text]),
    ),
  );

// "One" may be written as a word, so `count` is left out.
const placeholders = (text: string) =>
  [...new Set(text.match(/(?<={{)(?!count\b)\w+/g))].sort().join();

const english = flat(source.screens);

test('namespaces are kebab-case', () => {
  expect(Object.keys(source.screens).filter((name) => !/^[a-z-]+$/.test(name))).toEqual([]);
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const read = (name: string, from: string = language) =>
    JSON.parse(readFileSync(new URL(`../${from}/${name}.json`, import.meta.url), 'utf8'));
  const screens = flat(read('screens'));
  const sentences = { ...read('rules'), ...read('server') };

  test('has every string of every screen', () => {
    expect(Object.keys(english).length).toBeGreaterThan(1000);
    expect(Object.keys(english).filter((key) => !screens[key])).toEqual([]);
  });

  test('has every sentence of the rules, the refusals, the mails and the PDFs', () => {
    const typed = Object.keys({ ...read('rules', 'fr'), ...read('server', 'fr') });
    expect([...source.sentences, ...typed].filter((key) => !sentences[key])).toEqual([]);
    expect(Object.keys(read('rules'))).toEqual(Object.keys(read('rules', 'fr')));
  });

  test('has nothing that the source no longer says', () => {
    expect(Object.keys(screens).filter((key) => !(key in english))).toEqual([]);
    expect(Object.keys(sentences).filter((key) => !source.literals.has(key))).toEqual([]);
  });

  test('asks for no format in a screen, whose numbers come already written', () => {
    const texts = [...Object.values(english), ...Object.values(screens)];
    expect(texts.filter((text) => /{{\w+,/.test(text))).toEqual([]);
  });

  test('keeps every placeholder', () => {
    const pairs = [
      ...Object.entries(sentences),
      ...Object.entries(screens).map(([key, text]) => [english[key] ?? text, text]),
    ];
    expect(pairs.filter(([from, to]) => to && placeholders(from) !== placeholders(to))).toEqual([]);
  });
});

test.each([
  ['fr-CA', 'fr'],
  ['ES-419', 'es'],
  ['en', 'en'],
  ['de-DE', undefined],
  ['fra', undefined],
])('the tag %s is the language %s', (tag, language) => {
  expect(languageOf(tag)).toBe(language);
});
