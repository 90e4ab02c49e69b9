import manifest from '@vladmandic/face-api/model/tiny_face_detector_model-weights_manifest.json';
import weightsAddress from '@vladmandic/face-api/model/tiny_face_detector_model.bin';
import type { Size } from '@wedding/contract';

// The small input finds close-ups, which the large one misses. The large one finds who should move closer.
const inputSizes = [160, 416];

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
  for (const inputSize of inputSizes) {
    const faces = await detectAllFaces(image, new TinyFaceDetectorOptions({ inputSize }));
    if (faces.length > 0) return faces.map(({ box }) => box);
  }
  return [];
}
