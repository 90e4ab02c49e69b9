import type { Photo } from '@wedding/contract';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space } from '../../assets/styles/layout';
import { AppButton } from '../../components/AppButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Muted } from '../../components/Muted';
import { Pending } from '../../components/Pending';
import { ZoomFrame } from '../../components/photos/ZoomFrame';
import { useToastedAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useOnline } from '../../stores/connection';
import { deletePhoto, forgetPhoto, photoRead, savePhoto, setHidden } from '../../stores/photos';
import { useRead } from '../../stores/reads';
import { useSession } from '../../stores/session';
import { useWedding } from '../../stores/weddings';
import { ServerImage } from './ServerImage';

/** The thumbnail is already here, and stands in until the full picture has come. */
function Picture({ photo }: { photo: Photo }) {
  const [loaded, setLoaded] = useState(false);
  return (
    <ZoomFrame>
      {loaded ? null : <ServerImage path={photo.thumbnailUrl} resizeMode="contain" aria-hidden />}
      <ServerImage
        path={photo.mediaUrl}
        resizeMode="contain"
        accessible
        aria-label={t('photos.shared')}
        onLoad={() => setLoaded(true)}
      />
    </ZoomFrame>
  );
}

function Actions({ photo, onDelete }: { photo: Photo; onDelete(): void }) {
  const isManager = useWedding().role === 'manager';
  const isUploader = useSession(({ userId }) => userId === photo.uploaderId);
  const shared = { disabled: !useOnline(), style: layout.grow };
  const save = useToastedAction(() => savePhoto(photo));
  const hide = useToastedAction(() => setHidden(photo, !photo.hidden));
  return (
    <View style={layout.wrap}>
      {isUploader ? (
        <AppButton
          look="no"
          icon="delete-outline"
          label={t('common.delete')}
          onPress={onDelete}
          {...shared}
        />
      ) : null}
      {isManager ? (
        <AppButton
          look="tonal"
          icon={photo.hidden ? 'eye' : 'eye-off'}
          label={t(photo.hidden ? 'photos.unhide' : 'photos.hide')}
          busy={hide.busy}
          onPress={hide.run}
          {...shared}
        />
      ) : null}
      <AppButton icon="download" label={t('common.save')} busy={save.busy} onPress={save.run} {...shared} />
    </View>
  );
}

export default function PhotoViewer({ route, navigation }: ScreenProps<'Photo'>) {
  const { photoId } = route.params;
  const { data: photo, ...loading } = useRead(photoRead(useWedding().id, photoId));
  const { bottom } = useSafeAreaInsets();
  const [deleting, setDeleting] = useState(false);
  useEffect(() => () => forgetPhoto(photoId), [photoId]);
  if (!photo) return <Pending {...loading} />;

  return (
    <View style={[layout.fill, { paddingBottom: bottom }]}>
      <Picture photo={photo} />
      <View style={[layout.column, { gap: space.s }]}>
        <Muted small role="status" style={layout.centredText}>
          {photo.hidden ? t('photos.hiddenDetail') : t(`photos.matching.${photo.matchState}`)}
        </Muted>
        <Actions photo={photo} onDelete={() => setDeleting(true)} />
      </View>
      {deleting ? (
        <ConfirmDialog
          title={t('photos.deleteTitle')}
          body={t('photos.deleteBody')}
          yes={t('common.delete')}
          action={() => deletePhoto(photo).then(() => navigation.isFocused() && navigation.goBack())}
          onClose={() => setDeleting(false)}
        />
      ) : null}
    </View>
  );
}
