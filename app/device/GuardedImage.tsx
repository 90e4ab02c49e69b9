import { useEffect, useState } from 'react';
import { Image, type ImageProps } from 'react-native';
import { pictureRetryMs } from '../rules/pictures';

export interface GuardedAddress {
  uri: string;
  authorization: string;
}

export type GuardedImageProps = Omit<ImageProps, 'source'> & { address: GuardedAddress };

/** A picture that needs the bearer token. One that fails to load is tried again while it is on screen. */
export function GuardedImage({ address: { uri, authorization }, ...image }: GuardedImageProps) {
  const [failedUri, setFailedUri] = useState<string>();
  useEffect(() => {
    if (!failedUri) return;
    const retry = setTimeout(() => setFailedUri(undefined), pictureRetryMs);
    return () => clearTimeout(retry);
  }, [failedUri]);

  if (failedUri === uri) return null;
  // In a list, because Android sends the headers of no other kind of source.
  return (
    <Image source={[{ uri, headers: { authorization } }]} onError={() => setFailedUri(uri)} {...image} />
  );
}
