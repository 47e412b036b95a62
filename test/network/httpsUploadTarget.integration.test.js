import { createResponseApi } from '../../src/api/responseApi.js';

/** Requests a target from a release backend that answers with `url`. */
function requestTarget(url) {
  const user = { getIdToken: async () => 'token' };
  const responseApi = createResponseApi(
    { runAsUser: operation => operation(null, user) },
    {
      functionsUrl: 'https://functions.invalid',
      transport: async () => ({
        status: 200,
        text: JSON.stringify({ result: { url, remoteKey: 'key' } }),
      }),
    },
  );
  return responseApi.createUploadTarget({});
}

test('a release build accepts an HTTPS upload target', async () => {
  await expect(requestTarget('https://media.invalid/key')).resolves.toEqual({
    url: 'https://media.invalid/key',
    remoteKey: 'key',
  });
});

test('a release build refuses an HTTP upload target', async () => {
  await expect(requestTarget('http://media.invalid/key')).rejects.toMatchObject(
    {
      code: 'upload-failed',
    },
  );
});
