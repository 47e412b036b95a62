import { deleteApp } from 'firebase/app';
import { signOut } from 'firebase/auth';
import pLimit from 'p-limit';
import { ApiError } from '../core/errors.js';
import { createConnection } from './firebaseConnection.js';
import { toApiError } from './firebaseErrors.js';

const KEYCHAIN_KEY = 'firebaseUser';

/**
 * Holds the connection of the signed-in user, and keeps that user in the
 * keychain. Each sign-in gets a new connection, so a request that was started
 * for one account can neither use nor overwrite the credentials of the next.
 */
export class FirebaseClient {
  constructor({ config, keychain, createAuthPersistence }) {
    this.connectionOptions = { config, createAuthPersistence };
    this.keychain = keychain;
    this.queueKeychainWrite = pLimit(1);
    this.connection = null;
  }

  /**
   * Resolves once Auth has restored the stored user. If the keychain cannot be
   * read, this rejects and the next call reads it again.
   */
  async getConnection() {
    if (!this.connection) {
      const userJson = await this.keychain.getItem(KEYCHAIN_KEY);
      this.connection ??= this.openConnection(userJson);
    }
    const { connection } = this;
    await connection.auth.authStateReady();
    return connection;
  }

  /** Runs `operation(firestore, user)` as the signed-in user; throws ApiError. */
  async runAsUser(operation) {
    const { auth, firestore } = await this.getConnection();
    if (!auth.currentUser) {
      throw new ApiError('unauthenticated', 'No user is signed in.');
    }
    try {
      return await operation(firestore, auth.currentUser);
    } catch (error) {
      throw toApiError(error);
    }
  }

  /** Replaces the current user only if `authenticate(auth)` resolves. */
  async signIn(authenticate) {
    const connection = this.openConnection(null);
    let result;
    try {
      result = await authenticate(connection.auth);
    } catch (error) {
      await deleteApp(connection.app);
      throw error;
    }
    this.connection = connection;
    await this.storeUser(connection);
    return result;
  }

  async signOut() {
    if (this.connection) {
      // Not awaited: Auth queues this behind its cold-start requests.
      signOut(this.connection.auth);
    }
    this.connection = this.openConnection(null);
    await this.queueKeychainWrite(() => this.keychain.removeItem(KEYCHAIN_KEY));
  }

  openConnection(userJson) {
    return createConnection({
      ...this.connectionOptions,
      userJson,
      onUserChange: connection => {
        if (connection === this.connection) {
          // If this fails, the refresh token that is already stored stays valid.
          this.storeUser(connection).catch(() => {});
        }
      },
    });
  }

  storeUser({ userJson }) {
    return this.queueKeychainWrite(() =>
      this.keychain.setItem(KEYCHAIN_KEY, userJson),
    );
  }
}
