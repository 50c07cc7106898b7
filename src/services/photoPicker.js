import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;
const IOS_DISMISSAL_MS = 600;

/**
 * iOS reports the photo while its picker is still closing, and has no event for the end of that.
 * A Modal under the picker that is dismissed meanwhile would stay on screen and block the app.
 */
async function waitForPickerDismissal() {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
}

/** Converts any format that the phone reads, HEIC included, to a JPEG below the upload limit. */
async function convertToJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return jpeg.uri;
}

export const photoPicker = {
  /** Opens the system picker, which needs no permission. Resolves to null when cancelled. */
  async pickPhoto() {
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (result.canceled) return null;
    const [uri] = await Promise.all([convertToJpeg(result.assets[0]), waitForPickerDismissal()]);
    // Expo's fetch uploads a File; it rejects React Native's { uri } form parts.
    return new File(uri);
  },
};
