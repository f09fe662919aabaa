import { createExpoPhotoPicker } from './expoPhotoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const imagePicker = jest.requireMock('expo-image-picker');

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///a.heic', width: 0, height: 0 }] };

beforeEach(() => {
  jest.clearAllMocks();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  imagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  imagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

it('returns the URI of a photo from the camera', async () => {
  expect(await createExpoPhotoPicker().takePhoto()).toEqual({
    outcome: 'picked',
    uris: ['file:///a.heic'],
  });
});

it('does not launch the camera without its permission', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createExpoPhotoPicker().takePhoto()).toEqual({ outcome: 'denied' });
  expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('reports a permission that is refused during the launch as denied', async () => {
  imagePicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    }),
  );

  expect(await createExpoPhotoPicker().takePhoto()).toEqual({ outcome: 'denied' });
});

it('reports a dismissed camera as cancelled', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createExpoPhotoPicker().takePhoto()).toEqual({ outcome: 'cancelled' });
});

it.each([
  [{ granted: true, accessPrivileges: 'all' }, 'picked'],
  [{ granted: false, accessPrivileges: 'limited' }, 'picked'],
  [{ granted: false, accessPrivileges: 'none' }, 'denied'],
])('maps the library permission %j to %s', async (permission, expected) => {
  imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(permission);

  const { outcome } = await createExpoPhotoPicker().pickFromLibrary({ allowsMultiple: true });

  expect(outcome).toBe(expected);
});

it('cancels a second call while the picker is open', async () => {
  const picker = createExpoPhotoPicker();

  const results = await Promise.all([picker.takePhoto(), picker.takePhoto()]);

  expect(results.map(({ outcome }) => outcome)).toEqual(['picked', 'cancelled']);
});

it('opens again after a failure', async () => {
  const picker = createExpoPhotoPicker();
  imagePicker.launchCameraAsync.mockRejectedValueOnce(new Error('Camera unavailable'));
  await expect(picker.takePhoto()).rejects.toThrow('Camera unavailable');

  expect((await picker.takePhoto()).outcome).toBe('picked');
});

it.each([
  ['a photo', PICKER_RESULT, ['file:///a.heic']],
  ['an error', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }, []],
  ['absent', null, []],
])('returns the pending URIs when the pending result is %s', async (_name, result, expected) => {
  imagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await createExpoPhotoPicker().getPendingUris()).toEqual(expected);
});
