import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { CameraRefused, takePhoto } from '../src/platform/pickers';
import { DateField, FileView } from '../src/ui';

jest.mock('expo-image-picker', () => ({
  CameraType: {},
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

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

test('a photo from the camera becomes a scaled JPEG, and a refused camera is reported', async () => {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/small.jpg' }));
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ width: 3072, height: 4096, saveAsync }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchCameraAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/photo.heic' }],
  });
  ImagePicker.requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: true })
    .mockResolvedValueOnce({ granted: false });

  expect(await takePhoto()).toEqual({ uri: 'file:///cache/small.jpg', type: 'image/jpeg' });
  expect(context.resize).toHaveBeenCalledWith({ width: 1536 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  await expect(takePhoto()).rejects.toThrow(CameraRefused);
});

test('the PDF view gets a local file and trusts no stray certificate', () => {
  render(<FileView uri="file:///documents/k" type="application/pdf" label="Card" />);
  expect(screen.UNSAFE_getByType('Pdf').props).toMatchObject({
    source: { uri: 'file:///documents/k' },
    trustAllCerts: false,
  });
});
