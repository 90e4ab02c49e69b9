// Fits server/src/faces/transform.json. Embeddings stored under another fit do not compare with the new ones.
import { writeFileSync } from 'node:fs';
import { EigenvalueDecomposition, Matrix, solve } from 'ml-matrix';
import { readLabelledFaces } from '../bench/faces/labelledFaces';
import { scorePairs, shareMatched } from '../bench/faces/pairs';
import { dot, matchingCosine, toEmbedding, whiten, type Transform } from '../server/src/faces/embedding';

/** Half of what we promise, since other people's faces fit less well than these. */
const falseMatchRate = 1 / 10_000;
const nearestStrangers = 10;

type Face = { person: string; descriptor: number[] };

const rounded = (value: number) => Number(value.toPrecision(4));

function fitWhitening(faces: Face[]) {
  const descriptors = new Matrix(faces.map(({ descriptor }) => descriptor));
  const mean = descriptors.mean('column').map(rounded);
  const centred = descriptors.subRowVector(mean);
  const covariance = centred.transpose().mmul(centred).div(centred.rows);
  const { eigenvectorMatrix, realEigenvalues } = new EigenvalueDecomposition(covariance, {
    assumeSymmetric: true,
  });
  // Without the mean variance added, directions that hold only noise would be blown up.
  const meanVariance = covariance.trace() / covariance.rows;
  const scaled = eigenvectorMatrix.divRowVector(
    realEigenvalues.map((variance) => Math.sqrt(variance + meanVariance)),
  );
  return {
    mean,
    whitening: scaled
      .transpose()
      .to2DArray()
      .map((row) => row.map(rounded)),
  };
}

/** A ridge regression from a whitened descriptor to how close its nearest strangers come. */
function fitCrowding(whitened: Face[]) {
  const closeness = whitened.map(({ person, descriptor }) => {
    const cosines = whitened.flatMap((other) =>
      other.person === person ? [] : dot(descriptor, other.descriptor),
    );
    return (
      Float32Array.from(cosines)
        .sort()
        .slice(-nearestStrangers)
        .reduce((sum, cosine) => sum + cosine) / nearestStrangers
    );
  });
  const inputs = new Matrix(whitened.map(({ descriptor }) => descriptor)).center('column');
  const weights = solve(
    inputs.transpose().mmul(inputs).add(Matrix.eye(inputs.columns)),
    inputs.transpose().mmul(Matrix.columnVector(closeness)),
  );
  return weights.to1DArray().map(rounded);
}

function fitThreshold(faces: Face[], fit: Omit<Transform, 'threshold'>) {
  let [loose, strict] = [0, matchingCosine];
  while (strict - loose > 0.001) {
    const threshold = (loose + strict) / 2;
    const { strangers } = scorePairs(faces, (descriptor) => toEmbedding(descriptor, { ...fit, threshold }));
    if (shareMatched(strangers) > falseMatchRate) loose = threshold;
    else strict = threshold;
  }
  return rounded(strict);
}

const faces = (await readLabelledFaces('fit-faces')).flatMap(({ person, descriptor }) =>
  descriptor ? { person, descriptor } : [],
);
const whitening = fitWhitening(faces);
const crowding = fitCrowding(
  faces.map((face) => ({ ...face, descriptor: whiten(face.descriptor, whitening) })),
);
const threshold = fitThreshold(faces, { ...whitening, crowding });

const transform: Transform = { threshold, crowding, ...whitening };
writeFileSync('server/src/faces/transform.json', `${JSON.stringify(transform)}\n`);
console.log(`Fitted on ${faces.length} faces. The threshold is ${threshold}.`);
