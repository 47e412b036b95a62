/** The FakeBackend account that every scene starts with. */
export const SCENE_ACCOUNT = {
  workspaceId: 'lakeside',
  workspaceName: 'Lakeside Research',
  email: 'interviewer@example.org',
  password: 'scene-password',
};
