import {createHash} from 'node:crypto';

/** How tokens, device ids and addresses are stored, so that the database holds none that can be used. */
export const digest = (secret: string | Uint8Array) =>
  createHash('sha256').update(secret).digest('hex');
