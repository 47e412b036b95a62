/** Carries commands from the panel to the app's frame. */
const channel = new BroadcastChannel('doorstep-panel');

export function sendPanelCommand(command) {
  channel.postMessage(command);
}

export function onPanelCommand(command, handler) {
  channel.addEventListener('message', event => {
    if (event.data === command) {
      handler();
    }
  });
}
