// Plain JavaScript, so that a worker thread loads it without a compiler.
import { compareSync, hashSync } from 'bcryptjs';

export const hash = ({ password, cost }) => hashSync(password, cost);

export const compare = ({ password, passwordHash }) =>
  compareSync(password, passwordHash);
