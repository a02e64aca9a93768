import { compileForm } from '@safety/domain';
import es from '@safety/language/es/starters.json';
import fr from '@safety/language/fr/starters.json';
import { expect, test } from 'vitest';
import { rewordStarters, STARTERS_IN } from './translated';

test.for(Object.entries({ fr, es }))(
  'every starter is whole in %s, with conditions that still name its options',
  ([language, catalog]) => {
    const texts = new Set();
    rewordStarters(language, (english) => texts.add(english));
    expect(new Set(Object.keys(catalog))).toEqual(texts);
    for (const { title, fields } of STARTERS_IN[language]) {
      expect(texts).not.toContain(title);
      expect(compileForm(fields).problems).toBeUndefined();
    }
  },
);
