/** A fault that whoever runs the server can mend. It is printed as one sentence, with no stack. */
export class OperatorError extends Error {}

/** For a step of starting up that depends on the machine and the settings, not on our code. */
export const explainFailure = (whatFailed: string) => (error: NodeJS.ErrnoException) => {
  // A failure to reach each of a host's addresses has a code and no message.
  throw new OperatorError(`${whatFailed}: ${error.message || error.code}.`);
};
