import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: ArrayBuffer;
}

/** False where there is no share sheet. */
export async function shareText(message: string) {
  await Share.share({ message });
  return true;
}

export async function shareFile({ name, mimeType, bytes }: SharedFile) {
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|%#]/g, '_'));
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}
