import { DEMO_PROJECT_ID } from '../dev/emulatorConfig.js';
import { TEST_LOGINS } from '../dev/testLogins.js';

const DEVELOPMENT_PATH_PATTERN =
  /^(admin|bench|dev|scripts|test)\/|^src\/.*\.test\.js$/;

const DEVELOPMENT_STRINGS = new Set([
  DEMO_PROJECT_ID,
  ...TEST_LOGINS.flatMap(({ email, password }) => [email, password]),
]);

/**
 * Returns the module paths and strings of a bundle that no release may contain.
 * `modulePaths` are relative to the project root.
 */
export function findDevelopmentContent({ code, modulePaths }) {
  return [
    ...modulePaths.filter(path => DEVELOPMENT_PATH_PATTERN.test(path)),
    ...[...DEVELOPMENT_STRINGS].filter(text => code.includes(text)),
  ];
}
