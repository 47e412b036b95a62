/** Android pauses JavaScript timers while the app is in the background. */
export const clock = {
  now: () => Date.now(),

  /** Returns a function that cancels the timer. */
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
