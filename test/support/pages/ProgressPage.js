import { screen } from '@testing-library/react-native';
import { hasHeading, pressButton } from './actions.js';

export const ProgressPage = {
  isShown: () => hasHeading('Progress'),

  /** `label` is the text of a tile, such as 'Pending'. */
  getCount(label) {
    const tile = screen.getByLabelText(new RegExp(`^${label}: \\d+$`));
    return Number(tile.props['aria-label'].split(': ')[1]);
  },

  getLastSyncText: () => screen.getByText(/Last sync /).props.children,
  syncNow: () => pressButton('Sync now'),
  goBack: () => pressButton('Go back'),
};
