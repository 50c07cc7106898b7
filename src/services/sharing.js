import * as Clipboard from 'expo-clipboard';
import { Linking, Share } from 'react-native';

export const sharing = {
  shareText: (text) => Share.share({ message: text }),
  copyText: (text) => Clipboard.setStringAsync(text),
  openSystemSettings: () => Linking.openSettings(),
};
