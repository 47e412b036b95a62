import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { PROJECT_DIRECTORY } from '../preview/bundles.js';

/** A long-running command that prints `readyText` once it accepts requests. */
export class ChildService {
  constructor({ name, command, args, env, readyText }) {
    // In its own process group, the child gets one SIGINT, from `stop`. A second
    // one, from the terminal, would make the Firebase CLI exit and leave Java running.
    this.child = spawn(command, args, {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...env },
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    let lastLine = '';

    /** Resolves with the error to report if the exit was not requested. */
    this.exited = new Promise(resolve => {
      this.child.on('exit', () =>
        resolve(new Error(`${name} stopped: ${lastLine}`)),
      );
    });
    this.ready = new Promise(resolve => {
      const handleOutput = chunk => {
        const text = stripVTControlCharacters(String(chunk)).trim();
        lastLine = text.split('\n').at(-1) || lastLine;
        if (text.includes(readyText)) {
          resolve();
        }
      };
      this.child.stdout.on('data', handleOutput);
      this.child.stderr.on('data', handleOutput);
    });
  }

  /** Prints the output from now on, without the lines that match `ignoredPattern`. */
  forwardOutput(ignoredPattern) {
    createInterface({ input: this.child.stdout }).on('line', line => {
      if (!ignoredPattern.test(line)) {
        console.log(line);
      }
    });
    this.child.stderr.pipe(process.stderr);
  }

  async stop() {
    this.child.kill('SIGINT');
    await this.exited;
  }
}
