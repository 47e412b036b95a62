/* global crypto */
import 'react-native-get-random-values';
import uuid from 'react-native-uuid';

const UUID_BYTE_COUNT = 16;

/** Without `random`, react-native-uuid uses Math.random, which can collide across phones. */
export function createId() {
  const random = crypto.getRandomValues(new Uint8Array(UUID_BYTE_COUNT));
  return uuid.v4({ random });
}
