import { showOverlay } from './systemUi.js';

const BANNER_DURATION_MS = 8000;

const pressHandlers = new Set();

export const notifications = {
  async showNotification({ title, body, message }) {
    const removeBanner = showOverlay(
      <button className="notification" onClick={handlePress}>
        <strong>{title}</strong>
        <span>{body}</span>
      </button>,
    );
    const timer = setTimeout(removeBanner, BANNER_DURATION_MS);

    function handlePress() {
      clearTimeout(timer);
      removeBanner();
      pressHandlers.forEach(handler => handler(message));
    }
  },
  onPress(handler) {
    pressHandlers.add(handler);
    return () => pressHandlers.delete(handler);
  },
};
