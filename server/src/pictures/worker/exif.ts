import ExifReader from 'exifreader';

/** When the camera says that it took the picture: ISO 8601, with an offset only if it wrote one. */
export function cameraTime(file: Buffer) {
  try {
    const { exif } = ExifReader.load(file, { expanded: true });
    const clock = exif?.DateTimeOriginal?.description.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T');
    const offset = exif?.OffsetTimeOriginal?.description.match(/^[+-]\d\d:\d\d$/)?.[0] ?? '';
    return clock && clock + offset;
  } catch {
    // Damaged tags are no reason to refuse a picture that decodes.
    return undefined;
  }
}
