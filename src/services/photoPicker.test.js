import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const resize = jest.fn();
const saveAsync = async ({ format }) => ({ uri: `file:///cache/converted.${format}` });

jest.useFakeTimers();

function startPicking(size) {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic', ...size }] });
  return photoPicker.pickPhoto();
}

async function pickPhoto(size) {
  const picking = startPicking(size);
  await jest.advanceTimersByTimeAsync(1000);
  return picking;
}

beforeEach(() => {
  resize.mockClear();
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
});

test('cancelling resolves to null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto()).toBeNull();
});

test('the chosen photo is returned as a JPEG file', async () => {
  const file = await pickPhoto({ width: 800, height: 600 });

  expect(file.name).toBe('converted.jpeg');
});

test.each([
  [{ width: 8000, height: 6000 }, [[{ width: 2048 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 2048 }]]],
  [{ width: 800, height: 600 }, []],
])('the longer edge of %j is limited to 2048 pixels', async (size, expectedCalls) => {
  await pickPhoto(size);

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('only iOS delays the result while its picker is closing', async () => {
  const onPicked = jest.fn();
  startPicking({ width: 800, height: 600 }).then(onPicked);

  await jest.advanceTimersByTimeAsync(500);

  expect(onPicked).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});
