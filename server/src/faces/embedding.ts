/** The spec's rule: a face matches a selfie at this cosine or above. */
export const matchingCosine = 0.8;

/** Fitted by `scripts/fitFaces.ts`. */
export interface Transform {
  mean: number[];
  /** Each row gives one number of the embedding. */
  whitening: number[][];
  /** The cosine of two whitened descriptors from which they count as one person. */
  threshold: number;
}

export function dot(a: ArrayLike<number>, b: ArrayLike<number>) {
  let sum = 0;
  for (let index = 0; index < a.length; index += 1) sum += (a[index] ?? 0) * (b[index] ?? 0);
  return sum;
}

export function unit(vector: number[]) {
  const length = Math.hypot(...vector);
  return vector.map((value) => value / length);
}

export function whiten(descriptor: ArrayLike<number>, { mean, whitening }: Omit<Transform, 'threshold'>) {
  const centred = mean.map((centre, index) => (descriptor[index] ?? 0) - centre);
  return unit(whitening.map((row) => dot(row, centred)));
}

/**
 * Most strangers' raw descriptors pass the matching cosine. Whitening sets people apart, and the added
 * constant moves the fitted threshold to that cosine. The result has length 1, so `dot` is the cosine.
 */
export function toEmbedding(descriptor: ArrayLike<number>, transform: Transform) {
  const constant = Math.sqrt((matchingCosine - transform.threshold) / (1 - matchingCosine));
  return Float32Array.from(unit([...whiten(descriptor, transform), constant]));
}
