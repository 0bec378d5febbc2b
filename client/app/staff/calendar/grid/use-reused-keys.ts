import { useState } from 'react';

function createKeys() {
  let keys = new Map<string, number>();
  let keysDate = '';
  return (date: string, id: string) => {
    if (date !== keysDate) [keys, keysDate] = [new Map(), date];
    if (!keys.has(id)) keys.set(id, keys.size);
    return keys.get(id);
  };
}

/**
 * Gives React keys that start again on each date. Another day then reuses the
 * views on screen, while a record keeps its own view through live changes.
 */
export const useReusedKeys = () => useState(createKeys)[0];
