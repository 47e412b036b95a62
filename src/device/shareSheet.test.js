import Share from 'react-native-share';
import { shareSheet } from './shareSheet.js';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares a file URI and accepts a dismissed sheet', async () => {
  await shareSheet.shareFile('/cache/recovery 1.ndjson', {
    mimeType: 'application/x-ndjson',
    title: 'Export',
  });
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/recovery%201.ndjson',
    type: 'application/x-ndjson',
    title: 'Export',
    failOnCancel: false,
  });
});
