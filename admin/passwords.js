import { randomInt } from 'node:crypto';
import times from 'lodash-es/times.js';
import { AdminError } from './AdminError.js';

const MIN_PASSWORD_LENGTH = 8;

/** Omits 0, 1, i, l and o, which are confused when a password is copied from paper. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

/** Returns four groups of four characters: 79 bits of entropy. */
export function generatePassword() {
  const generateGroup = () =>
    times(4, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return times(4, generateGroup).join('-');
}

export function assertPassword(password) {
  if (password.length < MIN_PASSWORD_LENGTH) {
    throw new AdminError(
      `The password has ${password.length} characters; the minimum is ${MIN_PASSWORD_LENGTH}.`,
    );
  }
}
