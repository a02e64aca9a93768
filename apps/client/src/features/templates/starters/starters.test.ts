import { expect, test } from 'vitest';
import { STARTERS } from '.';

test('no remembered answer decides which of a starter’s fields are shown', () => {
  const deciding = STARTERS.flatMap(({ fields }) =>
    fields.filter(
      ({ key, options }) => options && fields.some(({ showIf }) => showIf?.key === key),
    ),
  );
  expect(deciding.map(({ key }) => key)).toContain('power');
  expect(deciding.filter(({ remember }) => remember !== false)).toEqual([]);
});
