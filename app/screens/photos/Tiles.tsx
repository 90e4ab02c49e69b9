import { useNavigation } from '@react-navigation/native';
import type { Photo } from '@wedding/contract';
import compact from 'lodash/compact';
import { memo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { PhotoTile } from '../../components/photos/PhotoTile';
import { t } from '../../i18n';
import { rememberPhoto } from '../../stores/photos';
import type { Upload } from '../../stores/uploadQueue';
import { useUploads } from '../../stores/uploads';
import { ServerImage } from './ServerImage';

export const SharedTile = memo(function SharedTile({ photo, number }: { photo: Photo; number: number }) {
  const navigation = useNavigation();
  const justArrived = useUploads(({ arrived }) => arrived[photo.id]);
  const { hidden, matchState } = photo;

  function open() {
    rememberPhoto(photo);
    navigation.navigate('Photo', { photoId: photo.id });
  }

  return (
    <PhotoTile
      name={t('photos.numbered', { number })}
      states={compact([
        hidden && t('photos.hidden'),
        (matchState !== 'done' || justArrived) && t(`photos.matching.${matchState}`),
      ])}
      onPress={open}
    >
      <ServerImage path={photo.thumbnailUrl} />
    </PhotoTile>
  );
});

export function UploadTile({ upload: { name, progress, preview } }: { upload: Upload }) {
  const state =
    progress === undefined
      ? t('uploads.waiting')
      : t('uploads.sending', { percent: Math.round(progress * 100) });
  return (
    <PhotoTile name={name} states={[state]} progress={progress}>
      {preview ? (
        <Image source={{ uri: preview.uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : null}
    </PhotoTile>
  );
}
