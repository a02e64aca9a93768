import { expect, test } from 'vitest';
import { foldText, matcherFor } from './search';

test.each([
  ['echelle', true],
  [' NORD  éch ', true],
  ['', true],
  ['echelle sud', false],
])('a search for "%s" finds "Échelle, cour nord": %s', (search, found) => {
  expect(matcherFor(search)(foldText('Échelle, cour nord'))).toBe(found);
});
