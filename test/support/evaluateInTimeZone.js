import { execFileSync } from 'node:child_process';

/**
 * Returns the string value of `expression`, in which `dates` is the module at
 * `modulePath`. A Jest worker cannot change its time zone, so this runs in a
 * child process.
 */
export function evaluateInTimeZone(timeZone, modulePath, expression) {
  const script = `import * as dates from './${modulePath}';
    process.stdout.write(${expression});`;
  return execFileSync(process.execPath, ['--input-type=module', '-e', script], {
    env: { TZ: timeZone },
    encoding: 'utf8',
  });
}
