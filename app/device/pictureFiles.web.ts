import { storedSize } from '@wedding/contract';
import { jpegQuality } from '../rules/pictures';

export const fileAt = async (uri: string) => (await fetch(uri)).blob();

export const firstBytes = async (file: Blob, count: number) =>
  new Uint8Array(await file.slice(0, count).arrayBuffer());

/** Not expo-image-manipulator, which here resamples in JavaScript and turns what is transparent black. */
export async function toJpeg(original: Blob) {
  const upright = await createImageBitmap(original);
  const size = storedSize(upright);
  const canvas = Object.assign(document.createElement('canvas'), size);
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, size.width, size.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(upright, 0, 0, size.width, size.height);
  upright.close();

  const file = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', jpegQuality));
  if (!file) throw new Error('The picture could not be encoded.');
  return { file, ...size };
}

export const formPartOf = (file: Blob) => file;

export function previewOf(file: Blob) {
  const uri = URL.createObjectURL(file);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
