import { expect, test } from 'vitest';
import { callHref, isPhoneNumber, takesTexts, textHref } from './phone';

test.each([
  'x12',
  ' x12',
  ' ext. 12',
  ', Ext: 12',
  ' (ext 12)',
  ', poste 12',
  ' extensión 12',
  '#12',
])('the extension in "604-555-0102%s" is never joined to the number', (extension) => {
  const phone = `604-555-0102${extension}`;
  expect(isPhoneNumber(phone)).toBe(true);
  expect(callHref(phone)).toBe('tel:6045550102,12');
  expect(takesTexts(phone)).toBe(false);
});

test('a number without an extension is dialled whole, and takes texts', () => {
  const phone = '+1 (604) 555-0102';
  expect([callHref(phone), textHref(phone)]).toEqual(['tel:+16045550102', 'sms:+16045550102']);
  expect(takesTexts(phone)).toBe(true);
});

test.each(['x12345', '12 x3456', '604-555-0102 x', '604-555-0102 or 0103', '555-0102, 555-0103'])(
  '"%s" is no phone number',
  (text) => expect(isPhoneNumber(text)).toBe(false),
);
