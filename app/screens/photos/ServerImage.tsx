import { StyleSheet } from 'react-native';
import { GuardedImage, type GuardedImageProps } from '../../device/GuardedImage';
import { guardedAddressOf } from '../../stores/pictures';

/** Fills its parent with a picture from our server. */
export const ServerImage = ({ path, ...image }: Omit<GuardedImageProps, 'address'> & { path: string }) => (
  <GuardedImage address={guardedAddressOf(path)} style={StyleSheet.absoluteFill} {...image} />
);
