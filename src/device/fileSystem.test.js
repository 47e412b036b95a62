import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { fileSystem } from './fileSystem.js';

// Like the native module, the mock takes plain paths and rejects missing ones.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  const describeEntry = (directory, name) => {
    const stats = fs.statSync(`${directory}/${name}`);
    return { name, size: stats.size, isFile: () => stats.isFile() };
  };
  return {
    exists: async path => fs.existsSync(path),
    mkdir: path => fs.promises.mkdir(path, { recursive: true }),
    unlink: path => fs.promises.rm(path, { recursive: true }),
    copyFile: fs.promises.copyFile,
    appendFile: fs.promises.appendFile,
    stat: fs.promises.stat,
    readDir: async path =>
      fs.readdirSync(path).map(name => describeEntry(path, name)),
    read: async (path, length, position, encoding) =>
      fs.readFileSync(path).toString(encoding, position, position + length),
    getFSInfo: async () => ({ freeSpace: 300 }),
  };
});
jest.mock('react-native-device-info', () => ({
  getFreeDiskStorage: async () => 900,
}));

let directory;

beforeEach(async () => {
  directory = await mkdtemp(`${tmpdir()}/doorstep-`);
});

afterEach(() => rm(directory, { recursive: true }));

test('copies from a percent-encoded URI into a new directory', async () => {
  const sourcePath = `${directory}/reçu 100% #1.pdf`;
  await writeFile(sourcePath, 'content');
  await fileSystem.copyFile(pathToFileURL(sourcePath).href, `${directory}/a/b`);
  expect(await readFile(`${directory}/a/b`, 'utf8')).toBe('content');
});

test('does not decode a plain path', async () => {
  await writeFile(`${directory}/a%20b`, 'content');
  expect(await fileSystem.getFileSize(`${directory}/a%20b`)).toBe(7);
});

test('percent-encodes the URI of a path', () => {
  expect(fileSystem.getUri('/data/a b#1?.jpg')).toBe(
    'file:///data/a%20b%231%3F.jpg',
  );
});

test('deletes a file by its URI', async () => {
  const path = `${directory}/a b`;
  await writeFile(path, 'content');
  await fileSystem.deletePath(fileSystem.getUri(path));
  expect(await fileSystem.hasFile(path)).toBe(false);
});

test('accepts deleting a missing path', async () => {
  await expect(
    fileSystem.deletePath(`${directory}/missing`),
  ).resolves.toBeUndefined();
});

test('lists files and omits directories', async () => {
  await fileSystem.appendText(`${directory}/nested/file`, 'content');
  await fileSystem.appendText(`${directory}/file`, 'ab');
  await fileSystem.appendText(`${directory}/file`, 'c');
  expect(await fileSystem.listFiles(directory)).toEqual([
    { name: 'file', sizeBytes: 3 },
  ]);
});

test('lists a missing directory as empty', async () => {
  expect(await fileSystem.listFiles(`${directory}/missing`)).toEqual([]);
});

test('reads a byte range as base64', async () => {
  await writeFile(`${directory}/file`, 'abcdefgh');
  const range = { offset: 1, length: 3 };
  expect(await fileSystem.readBase64(`${directory}/file`, range)).toBe(
    btoa('bcd'),
  );
});

test.each([
  ['ios', 900],
  ['android', 300],
])('reports the usable free bytes on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(await fileSystem.getFreeBytes()).toBe(expected);
});
