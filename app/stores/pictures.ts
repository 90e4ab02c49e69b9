import { signatureBytes } from '@wedding/contract';
import type { Picked } from '../device/picker';
import { firstBytes } from '../device/pictureFiles';
import { problemWith } from '../rules/pictures';

export { guardedAddressOf } from '../api/client';

export const inspect = async ({ file, pixels }: Pick<Picked, 'file' | 'pixels'>) =>
  problemWith({ bytes: file.size, pixels, start: await firstBytes(file, signatureBytes) });
