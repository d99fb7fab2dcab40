import {hash, verify} from '@node-rs/argon2';

// One password, whether it was typed with full-width letters or not.
const normalized = (password: string) => password.normalize('NFKC');

/** argon2id, at the library's default of OWASP's costs. */
export const hashPassword = (password: string) => hash(normalized(password));

/** Takes as long without an account as with one, so timing does not tell which emails exist. */
export const passwordMatches = (password: string, stored?: string) =>
  stored
    ? verify(stored, normalized(password))
    : hashPassword(password).then(() => false);
