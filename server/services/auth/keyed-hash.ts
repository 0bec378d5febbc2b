import { createHmac } from 'node:crypto';
import type { Context } from '../../context';

export const keyedHash = ({ signingKey }: Context, ...parts: string[]) =>
  createHmac('sha256', signingKey)
    .update(JSON.stringify(parts))
    .digest('base64url');
