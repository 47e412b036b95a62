import { onPanelCommand } from './panelCommands.js';

const RUN_TIMEOUT_MS = 25000;

export const backgroundTasks = {
  async register(task) {
    onPanelCommand('runBackgroundTask', () =>
      task({ signal: AbortSignal.timeout(RUN_TIMEOUT_MS) }),
    );
  },
};
