import { PushService } from '../../src/api/PushService.js';
import { selectSession } from '../../src/redux/sessionSlice.js';
import { getDeviceSettings } from './deviceSettings.js';
import { onPanelCommand } from './panelCommands.js';

/** Hands FakePush the messages that the Cloud Functions wrote, when the panel sees any. */
export function relayPushMessages({ registrationApi, pushService }, store) {
  const inbox = new PushService({ registrationApi });
  inbox.onMessage(message => pushService.fireMessage(message));
  onPanelCommand('deliverPushMessages', () => {
    const session = selectSession(store.getState());
    if (session && !getDeviceSettings().isAirplaneMode) {
      inbox.checkMessages(session).catch(console.warn);
    }
  });
}
