import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { layout } from '../../assets/styles/layout';
import { AppButton } from '../AppButton';
import { ErrorText } from '../Problem';
import { SelfieFrame } from './SelfieFrame';

interface Props {
  onTaken(picture: { uri: string; width: number; height: number }): void;
  onUnavailable(): void;
}

export function SelfieCamera({ onTaken, onUnavailable }: Props) {
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const shutter = useAction(async () => {
    const picture = await camera.current?.takePictureAsync({ imageType: 'jpg', quality: 0.9 });
    if (picture) onTaken(picture);
  });
  return (
    <>
      <SelfieFrame>
        <CameraView
          ref={camera}
          facing="front"
          style={layout.fill}
          onCameraReady={() => setReady(true)}
          onMountError={onUnavailable}
        />
      </SelfieFrame>
      {shutter.error ? <ErrorText>{t('selfie.notTaken')}</ErrorText> : null}
      <AppButton
        icon="camera"
        label={t('selfie.take')}
        busy={shutter.busy}
        disabled={!ready}
        onPress={shutter.run}
      />
    </>
  );
}
