import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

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
    // Expo's fetch uploads a File; it rejects React Native's { uri } form parts.
    return new File(await convertToJpeg(result.assets[0]));
  },
};
