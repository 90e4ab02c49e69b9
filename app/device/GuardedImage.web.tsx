import { useEffect } from 'react';
import { Image } from 'react-native';
import type { GuardedImageProps } from './GuardedImage';
import { holdBlob, useBlobAddress } from './heldBlobs';

/** A browser's <img> sends no headers, so the picture is fetched and shown as a blob. */
export function GuardedImage({ address: { uri, authorization }, ...image }: GuardedImageProps) {
  useEffect(() => holdBlob(uri, authorization), [uri, authorization]);
  const blobAddress = useBlobAddress(uri);
  return blobAddress ? <Image source={{ uri: blobAddress }} {...image} /> : null;
}
