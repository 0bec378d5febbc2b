import { isEqual } from 'es-toolkit/predicate';
import { Refusal } from '../../errors';

const inAnyOrder = (value: unknown) =>
  Array.isArray(value) ? new Set(value) : value;

/** Refuses with the present terms, unless all those that the caller was shown still hold. */
export function requireTerms<Terms extends Record<string, unknown>>(
  shown: Partial<NoInfer<Terms>> | undefined,
  current: Terms,
): void {
  const holds = ([name, value]: [string, unknown]) =>
    isEqual(inAnyOrder(value), inAnyOrder(current[name]));
  if (!Object.entries(shown ?? {}).every(holds))
    throw new Refusal('terms_changed', { current });
}
