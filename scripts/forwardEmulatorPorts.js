// Makes the Firebase emulators reachable at 127.0.0.1 on the connected Android
// device. `react-native run-android` does the same for Metro's port.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const { emulators } = JSON.parse(
  readFileSync(new URL('../firebase.json', import.meta.url), 'utf8'),
);

for (const name of ['auth', 'firestore', 'functions']) {
  const socket = `tcp:${emulators[name].port}`;
  execFileSync('adb', ['reverse', socket, socket], { stdio: 'inherit' });
}
