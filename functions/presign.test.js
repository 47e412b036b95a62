import { presignDownload, readMediaStoreSettings } from './presign.js';

const ENVIRONMENT = {
  MEDIA_BUCKET_URL: 'https://media.example.org/doorstep/',
  MEDIA_REGION: 'eu-west-1',
  MEDIA_ACCESS_KEY_ID: 'key-id',
  MEDIA_SECRET_ACCESS_KEY: 'key',
};

test('names each missing setting', () => {
  expect(() =>
    readMediaStoreSettings({ ...ENVIRONMENT, MEDIA_REGION: '' }),
  ).toThrow('set MEDIA_REGION.');
});

test('refuses a key that would leave the bucket', async () => {
  await expect(
    presignDownload(readMediaStoreSettings(ENVIRONMENT), '../other/file'),
  ).rejects.toThrow('dot segment');
});
