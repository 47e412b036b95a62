import { chromium } from 'playwright-core';
import { findExecutable } from '../findExecutable.js';

/** Launches the Chromium that CHROMIUM_PATH names, or else the one on PATH. */
export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    findExecutable('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
    ],
  });
}
