import { limits } from '@wedding/contract';
import { t } from '../i18n';

export const jpegQuality = 0.85;
export const pictureRetryMs = 5000;

/** How much of a file shows its kind. */
export const signatureBytes = 12;
const signatures = [/^\xff\xd8\xff/, /^\x89PNG/, /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s];

/** Why a file cannot be uploaded, found without decoding it. Its kind is judged by content, not by name. */
export function problemWith(file: { bytes: number; pixels: number; start: Uint8Array }) {
  if (file.bytes === 0) return t('pictures.empty');
  if (file.bytes > limits.photoBytes) return t('pictures.tooHeavy', { count: limits.photoBytes / 2 ** 20 });
  const start = String.fromCharCode(...file.start);
  if (!signatures.some((signature) => signature.test(start))) return t('pictures.wrongKind');
  if (file.pixels > limits.photoPixels)
    return t('pictures.tooManyPixels', { count: limits.photoPixels / 1e6 });
  return undefined;
}

/** A time without an offset is read on this device's clock, which is most likely the one that took it. */
export function instantOfExif(written: string | undefined, offset = '') {
  const instant = new Date(`${written?.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T')}${offset}`);
  return Number.isNaN(instant.getTime()) ? undefined : instant.toISOString();
}
