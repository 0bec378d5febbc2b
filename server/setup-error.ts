/** A problem that the operator can put right. It is printed without a stack. */
export class SetupError extends Error {}
