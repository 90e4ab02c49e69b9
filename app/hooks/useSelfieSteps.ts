import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { pickPictures, type Picked, type PictureOrigin } from '../device/picker';
import { fileAt, previewOf, type Preview } from '../device/pictureFiles';
import { checkSelfie, type Candidate } from '../stores/selfie';
import { useAction } from './useAction';

type Step =
  | { name: 'start'; denied?: PictureOrigin }
  | { name: 'camera' | 'checking' }
  | { name: 'review'; candidate: Candidate; preview: Preview };

/** From the camera or the gallery, through the face check, to a picture that the user can keep. */
export function useSelfieSteps() {
  const [step, setStep] = useState<Step>({ name: 'start' });
  useEffect(() => (step.name === 'review' ? step.preview.release : undefined), [step]);

  const { run, error } = useAction((advance: () => Promise<void>) =>
    advance().catch((failure: unknown) => {
      setStep({ name: 'start' });
      throw failure;
    }),
  );
  const deny = (denied: PictureOrigin) => setStep({ name: 'start', denied });

  async function review(picture: Pick<Picked, 'file' | 'pixels'>) {
    setStep({ name: 'checking' });
    const candidate = await checkSelfie(picture);
    setStep({ name: 'review', candidate, preview: previewOf(candidate.file) });
  }

  async function openCamera() {
    if ((await Camera.requestCameraPermissionsAsync()).granted) setStep({ name: 'camera' });
    else deny('camera');
  }

  async function openGallery() {
    const pick = await pickPictures('gallery', 1);
    if (pick === 'denied') deny('gallery');
    else if (pick[0]) await review(pick[0]);
  }

  return {
    step,
    error,
    openCamera: () => run(openCamera),
    openGallery: () => run(openGallery),
    onTaken: ({ uri, width, height }: { uri: string; width: number; height: number }) =>
      run(async () => review({ file: await fileAt(uri), pixels: width * height })),
    onUnavailable: () => deny('camera'),
  };
}
