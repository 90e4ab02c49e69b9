// Fits server/src/faces/transform.json. Embeddings stored under another fit do not compare with the new ones.
import { writeFileSync } from 'node:fs';
import { EigenvalueDecomposition, Matrix } from 'ml-matrix';
import { readLabelledFaces } from '../bench/faces/labelledFaces';
import { scorePairs } from '../bench/faces/pairs';
import { whiten, type Transform } from '../server/src/faces/embedding';

/** Half of what we promise, since other people's faces fit less well than these. */
const falseMatchRate = 1 / 10_000;

const rounded = (value: number) => Number(value.toPrecision(4));

const faces = await readLabelledFaces('fit-faces');
const descriptors = new Matrix(faces.flatMap(({ descriptor }) => (descriptor ? [descriptor] : [])));
const mean = descriptors.mean('column').map(rounded);
const centred = descriptors.subRowVector(mean);
const covariance = centred.transpose().mmul(centred).div(centred.rows);
const { eigenvectorMatrix, realEigenvalues } = new EigenvalueDecomposition(covariance, {
  assumeSymmetric: true,
});

// Without the mean variance added, directions that hold only noise would be blown up.
const meanVariance = covariance.trace() / covariance.rows;
const whitening = eigenvectorMatrix
  .divRowVector(realEigenvalues.map((variance) => Math.sqrt(variance + meanVariance)))
  .transpose()
  .to2DArray()
  .map((row) => row.map(rounded));

const { strangers } = scorePairs(faces, (descriptor) => whiten(descriptor, { mean, whitening }));
const threshold = Float32Array.from(strangers)
  .sort()
  .at(-Math.ceil(strangers.length * falseMatchRate));
if (threshold === undefined) throw new Error('Fitting needs the faces of many people.');

const transform: Transform = { threshold: rounded(threshold), mean, whitening };
writeFileSync('server/src/faces/transform.json', `${JSON.stringify(transform)}\n`);
console.log(`Fitted on ${centred.rows} faces. The threshold is ${transform.threshold}.`);
