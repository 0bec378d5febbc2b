import { useState } from 'react';

function createSlots() {
  let slots = new Map<string, number>();
  let slotsDate = '';
  return (date: string, id: string) => {
    if (date !== slotsDate) [slots, slotsDate] = [new Map(), date];
    if (!slots.has(id)) slots.set(id, slots.size);
    return slots.get(id);
  };
}

/**
 * Gives React keys that start again on each date. Another day then reuses the
 * views on screen, while a record keeps its own view through live changes.
 */
export const useSlots = () => useState(createSlots)[0];
