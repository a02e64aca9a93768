import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField, FileView } from '../src/ui';

test("the system's date picker opens on the field's day and gives back the day picked", async () => {
  const onChange = jest.fn();
  render(<DateField label="Expiry" value="2027-03-01" onChange={onChange} />);
  await userEvent.press(screen.getByText('1 Mar 2027'));
  const [picker] = (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock
    .lastCall;
  expect(picker.value.getDate()).toBe(1);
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
