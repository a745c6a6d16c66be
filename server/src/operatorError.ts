/** A fault that whoever runs the command can mend. The command prints its message as one line, with no stack. */
export class OperatorError extends Error {}
