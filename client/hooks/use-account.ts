import type { JoinedSalon, User } from '@barbershop/core';
import { createContext, use } from 'react';

export const UserContext = createContext<User | null>(null);
export const SalonContext = createContext<JoinedSalon | null>(null);

function provided<Value>(value: Value | null, name: string): Value {
  if (value === null) throw new Error(`This screen needs a ${name}`);
  return value;
}

export const useUser = () => provided(use(UserContext), 'signed-in user');

/** The salon that the app is showing. */
export const useSalon = () => provided(use(SalonContext), 'salon');
