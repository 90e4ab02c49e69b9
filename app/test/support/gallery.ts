// A phone's gallery and image codec, over Expo's in-memory file system. A "picture" is a signature and its size.
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const signatures = { jpeg: '\xff\xd8\xff\xe0', png: '\x89PNG', heic: '\0\0\0\x18ftypheic', gif: 'GIF89a' };
let files = 0;

function write(content: string) {
  const file = new File(Paths.cache, `${(files += 1)}.tmp`);
  file.create();
  file.write(Uint8Array.from(content, (character) => character.charCodeAt(0)));
  return file.uri;
}

export const contentOf = (uri: string) => String.fromCharCode(...new File(uri).bytesSync());
export const jpegOf = (width: number, height: number) => `${signatures.jpeg}${width}x${height}`;

export const picture = (
  fileName: string,
  kind: keyof typeof signatures = 'jpeg',
  width = 4000,
  height = 3000,
) => ({
  fileName,
  width,
  height,
  uri: write(`${signatures[kind]}${width}x${height}`),
});

export const otherFile = (fileName: string, content: string) => ({
  fileName,
  width: 0,
  height: 0,
  uri: write(content),
});

export const willPick = (...assets: ImagePicker.ImagePickerAsset[]) =>
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });

export const allowGallery = (granted: boolean) =>
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted } as any);

/** Like an older Android, it cannot read HEIC. */
function manipulate(uri: string) {
  if (contentOf(uri).startsWith(signatures.heic)) throw new Error('Could not decode.');
  let [width, height] = /(\d+)x(\d+)$/.exec(contentOf(uri))!.slice(1).map(Number) as [number, number];
  const release = () => undefined;
  const saveAsync = async () => ({ uri: write(jpegOf(width, height)), width, height });
  const context = {
    release,
    renderAsync: async () => ({ width, height, release, saveAsync }),
    resize(size: { width: number; height: number }) {
      ({ width, height } = size);
      return context;
    },
  };
  return context;
}

beforeEach(() => {
  allowGallery(true);
  jest.mocked(ImageManipulator.manipulate).mockImplementation(manipulate as any);
});
