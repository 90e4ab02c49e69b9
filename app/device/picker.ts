import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { instantOfExif } from '../rules/pictures';
import type { PictureFile } from './pictureFiles';

export type PictureOrigin = 'gallery' | 'camera';

export interface Picked {
  name: string;
  file: PictureFile;
  /** 0 where the device cannot tell. */
  pixels: number;
  takenAt?: string;
}

const ways = {
  gallery: [ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync],
  camera: [ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync],
} as const;

/** Empty when the user backs out. Not every picker keeps to `atMost`. */
export async function pickPictures(origin: PictureOrigin, atMost: number): Promise<Picked[] | 'denied'> {
  const [askPermission, launch] = ways[origin];
  if (!(await askPermission()).granted) return 'denied';
  const { assets } = await launch({
    allowsMultipleSelection: atMost > 1,
    selectionLimit: atMost,
    // At full quality the picker hands over the file itself, so the limits apply to that.
    quality: 1,
    exif: true,
  });
  return (assets ?? []).map(({ uri, fileName, width, height, exif }) => {
    const file = new File(uri);
    const takenAt = instantOfExif(exif?.DateTimeOriginal, exif?.OffsetTimeOriginal);
    return { name: fileName ?? file.name, file, pixels: width * height, takenAt };
  });
}
