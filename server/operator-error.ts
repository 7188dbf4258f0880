/** A missing prerequisite, an invalid setting or an invalid file. Commands print its message without a stack trace. */
export class OperatorError extends Error {}
