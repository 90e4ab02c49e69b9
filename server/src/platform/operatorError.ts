/** A fault that whoever runs the server can mend. It is printed as one sentence, with no stack. */
export class OperatorError extends Error {}
