import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { DateField, FileView, Notice, Text, TextField } from '../src/ui';
import { TextLimit } from '../src/ui/text';
import { createTheme, ThemeContext } from '../src/ui/theme';

test("the system's date picker opens on the field's day and gives back the day picked", async () => {
  const onChange = jest.fn();
  render(<DateField label="Expiry" value="2027-03-01" onChange={onChange} />);
  await userEvent.press(screen.getByText('1 Mar 2027'));
  const [picker] = (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock
    .lastCall;
  expect(picker.value.getDate()).toBe(1);
  expect(picker).toMatchObject(
    Platform.OS === 'ios' ? { locale: 'en-GB' } : { positiveButton: { label: 'Done' } },
  );
  act(() => picker.onValueChange({}, new Date(2027, 2, 31, 23, 59)));
  expect(onChange).toHaveBeenCalledWith('2027-03-31');
});

test('the PDF view gets a local file and trusts no stray certificate', () => {
  render(<FileView uri="file:///documents/k" type="application/pdf" label="Card" />);
  expect(screen.UNSAFE_getByType('Pdf').props).toMatchObject({
    source: { uri: 'file:///documents/k' },
    trustAllCerts: false,
  });
});

test('a screen reader is told of errors, notices and live text, once each', () => {
  const drawn = (standing) => (
    <>
      <TextField label="Name" value="" error="Required" onChange={jest.fn()} />
      <Notice tone="danger" title="Not saved" message="The disk is full." />
      <Text aria-live="assertive">{standing}</Text>
    </>
  );
  render(drawn('Monitored')).rerender(drawn('Help NOT sent'));
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words),
  ).toEqual(['Name. Required', 'Not saved. The disk is full.', 'Monitored', 'Help NOT sent']);
});

test('a field that is pointed at takes the screen reader, which is given its notes', () => {
  const notes = { mark: 'required', error: 'Too long', hint: 'As on the card' };
  render(<TextField label="Name" value="" onChange={jest.fn()} attention={1} {...notes} />);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
  expect(screen.getByHintText('Required. Too long. As on the card')).toHaveAccessibleName('Name');
});

test('the system enlarges text, and the app only limits by how much', () => {
  render(
    <ThemeContext value={createTheme('light', 'phone', 2)}>
      <Text>Free</Text>
      <TextLimit scale={1.25}>
        <Text>In a bar</Text>
      </TextLimit>
    </ThemeContext>,
  );
  expect(screen.getByText('Free')).toHaveStyle({ fontSize: 17 });
  expect(screen.getByText('Free')).toHaveProp('maxFontSizeMultiplier', 2);
  expect(screen.getByText('In a bar')).toHaveProp('maxFontSizeMultiplier', 1.25);
});
