import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { createDocumentPicker } from './documentPicker.js';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isKnownType: ({ value }) => ({
    UTType: value === 'application/pdf' ? 'com.adobe.pdf' : null,
  }),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const COPY_URI = 'file:///cache/1/document';
const cachedSizes = new Map();

/** Picks a PDF whose metadata is overridden by `fields`; the limit is 100 bytes. */
function pickDocument({ copySize = 10, ...fields } = {}) {
  pick.mockResolvedValue([
    {
      uri: 'content://documents/7',
      name: 'a/b.pdf',
      type: 'application/pdf',
      size: 10,
      ...fields,
    },
  ]);
  keepLocalCopy.mockImplementation(async () => {
    cachedSizes.set(COPY_URI, copySize);
    return [{ status: 'success', localUri: COPY_URI }];
  });
  const fileSystem = {
    getFileSize: async uri => cachedSizes.get(uri),
    deletePath: async uri => cachedSizes.delete(uri),
  };
  return createDocumentPicker({ fileSystem }).pickDocument({
    mimeTypes: ['application/pdf', 'text/csv'],
    maxBytes: 100,
  });
}

beforeEach(() => cachedSizes.clear());

test('returns a local copy with the original name', async () => {
  expect(await pickDocument()).toEqual({
    uri: COPY_URI,
    fileName: 'a/b.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 10,
  });
});

test.each([
  ['ios', ['com.adobe.pdf']],
  ['android', ['application/pdf', 'text/csv', 'text/comma-separated-values']],
])('filters by the type names of %s', async (platform, type) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await pickDocument();
  expect(pick).toHaveBeenLastCalledWith({ type });
});

test("reports Android's CSV type as text/csv", async () => {
  const document = await pickDocument({ type: 'text/comma-separated-values' });
  expect(document.mimeType).toBe('text/csv');
});

test('returns null when the picker is cancelled', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await pickDocument()).toBeNull();
});

test('accepts a document of exactly maxBytes', async () => {
  const document = await pickDocument({ size: 100, copySize: 100 });
  expect(document.sizeBytes).toBe(100);
});

test.each([
  ['its reported size', { size: 101 }],
  ['its copy, when no size is reported', { size: null, copySize: 101 }],
])('refuses a document by %s and leaves no copy', async (_, fields) => {
  await expect(pickDocument(fields)).rejects.toMatchObject({
    code: 'file-too-large',
  });
  expect(cachedSizes.size).toBe(0);
});

test('rejects when the picker fails', async () => {
  pick.mockRejectedValueOnce({ code: 'NULL_PRESENTER', message: 'No window' });
  await expect(pickDocument()).rejects.toMatchObject({ code: 'picker-failed' });
});

test('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'Full' }]);
  await expect(pickDocument()).rejects.toMatchObject({ code: 'picker-failed' });
});
