import { createXhrTransport } from './xhrTransport.js';

const FILE_BYTES = 20_000_000;

/** Starts a request whose native events the test fires through `xhr`. */
function startRequest(options) {
  const xhr = {
    upload: {},
    open() {},
    setRequestHeader() {},
    send() {},
    abort() {
      xhr.isAborted = true;
    },
  };
  const transport = createXhrTransport({
    XMLHttpRequest: function createRequest() {
      return xhr;
    },
  });
  const reply = transport({
    method: 'POST',
    url: 'https://example.org',
    headers: {},
    body: '{}',
    ...options,
  });
  return { xhr, reply };
}

function completeRequest(xhr) {
  Object.assign(xhr, { status: 200, responseText: 'done' }).onload();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves while timers are paused, and leaves none behind', async () => {
  const { xhr, reply } = startRequest();

  completeRequest(xhr);

  expect(await reply).toEqual({ status: 200, text: 'done' });
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['ontimeout', 'timeout'],
  ['onerror', 'network'],
])('rejects on the native %s while timers are paused', async (event, code) => {
  const { xhr, reply } = startRequest();

  xhr[event]();

  await expect(reply).rejects.toMatchObject({ code });
});

test('aborts a transfer after 60 s without progress', async () => {
  const { xhr, reply } = startRequest({ bodyBytes: FILE_BYTES });
  xhr.upload.onprogress({ loaded: 1000, total: FILE_BYTES });

  jest.advanceTimersByTime(60_000);

  await expect(reply).rejects.toMatchObject({ code: 'timeout' });
  expect(xhr.isAborted).toBe(true);
});

test.each([
  ['upload', xhr => xhr.upload.onprogress({ loaded: 1, total: FILE_BYTES })],
  ['download', xhr => xhr.onprogress()],
])('lets a slow %s continue while it progresses', async (_, reportProgress) => {
  const { xhr, reply } = startRequest();

  for (let minute = 0; minute < 10; minute += 1) {
    jest.advanceTimersByTime(59_000);
    reportProgress(xhr);
  }
  completeRequest(xhr);

  await expect(reply).resolves.toMatchObject({ status: 200 });
});

test('reports no more progress than the size of the body', () => {
  const sentByteCounts = [];
  const { xhr } = startRequest({
    onUploadProgress: sentBytes => sentByteCounts.push(sentBytes),
  });

  xhr.upload.onprogress({ loaded: 400, total: 1000 });
  xhr.upload.onprogress({ loaded: 1900, total: 1000 });
  completeRequest(xhr);

  expect(sentByteCounts).toEqual([400, 1000]);
});

test('waits for the socket buffer to drain after the last byte', async () => {
  const { xhr, reply } = startRequest({ bodyBytes: 200_000 });

  xhr.upload.onprogress({ loaded: 390_000, total: 200_000 });
  jest.advanceTimersByTime(120_000);
  completeRequest(xhr);

  await expect(reply).resolves.toMatchObject({ status: 200 });
});

test.each([
  ['a small request', {}, 60_001],
  ['a 1 MB body', { bodyBytes: 1_000_000 }, 560_000],
  ['a 1 MB reply', { body: '', maxReplyBytes: 1_000_000 }, 560_000],
])('sets a native timeout that fits %s at 16 kbit/s', (_, options, timeout) => {
  expect(startRequest(options).xhr.timeout).toBe(timeout);
});
