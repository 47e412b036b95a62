import { readFile, stat } from 'node:fs/promises';
import { isUtf8 } from 'node:buffer';
import { AdminError } from './AdminError.js';

/** Runs `operation`, and prefixes the message of an input or file system error with `path`. */
export async function withFileContext(path, operation) {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof AdminError || error.syscall) {
      throw new AdminError(`${path}: ${error.message}`, { cause: error });
    }
    throw error;
  }
}

/** Reads a UTF-8 file of at most `maxBytes`, without its byte order mark. */
export async function readTextFile(path, maxBytes) {
  const { size } = await stat(path);
  if (size > maxBytes) {
    throw new AdminError(
      `The file has ${size} bytes; the limit is ${maxBytes}.`,
    );
  }
  const bytes = await readFile(path);
  // UTF-16 without a byte order mark is valid UTF-8, but contains NUL bytes.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new AdminError(
      'The file is not UTF-8 text. Save it with the UTF-8 encoding (in Excel, as "CSV UTF-8").',
    );
  }
  return new TextDecoder().decode(bytes);
}
