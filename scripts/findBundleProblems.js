import { DEMO_PROJECT_ID, TEST_LOGINS } from '../dev/testLogins.js';

const FORBIDDEN_STRINGS = new Set([
  DEMO_PROJECT_ID,
  ...TEST_LOGINS.flatMap(({ email, password }) => [email, password]),
]);

/**
 * Describes whatever a release bundle must not contain. `modulePaths` are
 * relative to the project root.
 */
export function findBundleProblems({ code, modulePaths }) {
  const forbiddenPaths = modulePaths.filter(modulePath =>
    /^(admin|bench|dev|scripts|test)\/|^src\/.*\.test\.js$/.test(modulePath),
  );
  const forbiddenStrings = [...FORBIDDEN_STRINGS].filter(text =>
    code.includes(text),
  );
  return [
    // Guards against a source map whose paths match no pattern at all.
    ...(modulePaths.includes('src/registerApp.js')
      ? []
      : ['the source map does not list src/registerApp.js']),
    ...forbiddenPaths.map(modulePath => `the bundle contains ${modulePath}`),
    ...forbiddenStrings.map(text => `the bundle contains the text "${text}"`),
  ];
}
