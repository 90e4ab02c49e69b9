import { limits } from '@wedding/contract';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { DialogFrame } from '../../components/DialogFrame';
import { Muted } from '../../components/Muted';
import { AccessDenied } from '../../components/photos/AccessDenied';
import { Problem } from '../../components/Problem';
import type { PictureOrigin } from '../../device/picker';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { useOnline } from '../../stores/connection';
import { pickUploads } from '../../stores/uploads';
import { useWedding } from '../../stores/weddings';

/** Stays open beneath the picker, because iOS presents nothing over a dialog that is closing. */
export function UploadDialog({ onAdded, onClose }: { onAdded(): void; onClose(): void }) {
  const weddingId = useWedding().id;
  const online = useOnline();
  const [asked, setAsked] = useState<{ origin: PictureOrigin; denied?: boolean }>();
  const { run, busy, error } = useAction(async (origin: PictureOrigin) => {
    setAsked({ origin });
    const outcome = await pickUploads(weddingId, origin);
    if (outcome === 'denied') setAsked({ origin, denied: true });
    if (outcome === 'added') onAdded();
  });
  const pickFrom = (origin: PictureOrigin) => ({
    label: t(`pictures.from.${origin}`),
    busy: busy && asked?.origin === origin,
    disabled: busy || !online,
    onPress: () => run(origin),
  });

  return (
    <DialogFrame
      title={t('uploads.title')}
      onClose={onClose}
      footer={<AppButton look="no" label={t('common.cancel')} onPress={onClose} />}
    >
      <Muted>{t('uploads.hint', { count: limits.photosPerPick })}</Muted>
      {asked?.denied ? <AccessDenied to={asked.origin} /> : null}
      <Problem error={error} />
      <AppButton icon="image-multiple" {...pickFrom('gallery')} />
      <AppButton look="tonal" icon="camera" {...pickFrom('camera')} />
    </DialogFrame>
  );
}
