export const DEMO_WORKSPACE = { id: 'lakeside', name: 'Lakeside Research' };
export const OTHER_WORKSPACE = { id: 'upland', name: 'Upland Statistics' };

const password = 'doorstep-demo';

/** Accounts that dev/seed.js creates in the Auth emulator. */
export const TEST_LOGINS = [
  {
    email: 'interviewer@example.org',
    password,
    workspaceId: DEMO_WORKSPACE.id,
    description: 'four surveys, one of them closed',
  },
  {
    email: 'trainee@example.org',
    password,
    workspaceId: DEMO_WORKSPACE.id,
    description: 'no surveys assigned',
  },
  {
    email: 'upland@example.org',
    password,
    workspaceId: OTHER_WORKSPACE.id,
    description: 'another workspace, one survey',
  },
];
