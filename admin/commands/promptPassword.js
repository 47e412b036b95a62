import { createInterface } from 'node:readline';
import { AdminError } from '../AdminError.js';

/** Reads a password without echo: twice from a terminal, or one line from a pipe. */
export async function promptPassword() {
  const { stdin, stderr } = process;
  // With no output stream, readline handles editing keys and echoes nothing.
  const readline = createInterface({ input: stdin, terminal: stdin.isTTY });
  const lines = readline[Symbol.asyncIterator]();
  async function readLine(prompt) {
    stderr.write(prompt);
    const { value, done } = await lines.next();
    stderr.write('\n');
    if (done) {
      throw new AdminError('No password was entered.');
    }
    return value;
  }

  try {
    const password = await readLine('Password: ');
    if (stdin.isTTY && password !== (await readLine('Repeat it: '))) {
      throw new AdminError('The two passwords differ. Nothing was changed.');
    }
    return password;
  } finally {
    readline.close();
  }
}
