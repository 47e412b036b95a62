const SESSION_KEY = 'session';

export async function readStoredSession(keychain) {
  return JSON.parse(await keychain.getItem(SESSION_KEY));
}

export function writeStoredSession(keychain, session) {
  return keychain.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeStoredSession(keychain) {
  return keychain.removeItem(SESSION_KEY);
}
