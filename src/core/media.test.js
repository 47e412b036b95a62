import { resolveMimeType } from './media.js';

test.each([
  ['scan', 'application/pdf', 'application/pdf'],
  ['SCAN.PDF', null, 'application/pdf'],
  ['list.csv', 'application/octet-stream', 'text/csv'],
  ['app.apk', 'application/vnd.android.package-archive', null],
  ['pdf', null, null],
])('resolves %s of type %s to %s', (fileName, mimeType, expected) => {
  expect(resolveMimeType({ fileName, mimeType })).toBe(expected);
});
