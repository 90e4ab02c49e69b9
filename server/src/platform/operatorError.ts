/** A fault that whoever runs the server can mend. It is printed as one sentence, with no stack. */
export class OperatorError extends Error {}

const plainCauses: Record<string, string | undefined> = {
  EADDRINUSE: 'another program is using that port, so stop it or set PORT',
  EADDRNOTAVAIL: 'HOST is not an address of this machine',
  EACCES: 'permission denied',
  EROFS: 'the disk is read-only',
  ENOTDIR: 'part of that path is a file',
  EEXIST: 'a file of that name is in the way',
};

/** For a step that depends on the machine and the settings, not on our code. */
export const explainFailure = (whatFailed: string) => (error: NodeJS.ErrnoException) => {
  // A failure to reach each of a host's addresses has a code and no message.
  const cause = plainCauses[error.code ?? ''] ?? (error.message.replace(/\s+/g, ' ').trim() || error.code);
  throw new OperatorError(`${whatFailed}: ${cause}.`);
};
