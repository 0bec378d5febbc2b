import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';

/**
 * Gives the same key for as long as the request is the same, so that a double
 * tap, or a retry after a timeout, takes effect once.
 */
export function useIdempotencyKey() {
  const keys = useRef(new Map<string, string>());
  return (request: unknown) => {
    const fingerprint = JSON.stringify(request);
    const key = keys.current.get(fingerprint) ?? nanoid();
    keys.current.set(fingerprint, key);
    return key;
  };
}
