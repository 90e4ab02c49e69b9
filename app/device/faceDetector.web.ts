import manifest from '@vladmandic/face-api/model/tiny_face_detector_model-weights_manifest.json';
import weightsAddress from '@vladmandic/face-api/model/tiny_face_detector_model.bin';
import { selfieFault, type Size } from '@wedding/contract';

async function loadDetector() {
  const faceApi = await import('@vladmandic/face-api');
  const { tinyFaceDetector } = faceApi.nets;
  if (tinyFaceDetector.isLoaded) return faceApi;

  // The model is small, and this backend needs neither a graphics card nor leave to run WebAssembly.
  const tf = faceApi.tf as typeof faceApi.tf & { setBackend(name: string): Promise<boolean> };
  await tf.setBackend('cpu');
  const weights = await (await fetch(weightsAddress)).arrayBuffer();
  const specs = manifest.flatMap((group) => group.weights) as Parameters<typeof tf.io.decodeWeights>[1];
  tinyFaceDetector.loadFromWeightMap(tf.io.decodeWeights(weights, specs));
  return faceApi;
}

export async function detectFaces({ file }: { file: Blob }): Promise<Size[]> {
  const { bufferToImage, detectAllFaces, TinyFaceDetectorOptions } = await loadDetector();
  const image = await bufferToImage(file);
  const detect = async (inputSize: number) =>
    (await detectAllFaces(image, new TinyFaceDetectorOptions({ inputSize }))).map(({ box }) => box);

  // The small input finds close-ups, which the large one misses. The large one counts distant faces.
  const near = await detect(160);
  if (!selfieFault(near, image)) return near;
  const far = await detect(416);
  return far.length > near.length ? far : near;
}
