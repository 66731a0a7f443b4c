import * as fs from '@dr.pogodin/react-native-fs';
import {Paths} from 'expo-file-system';

import {createFileStore} from './fileStore';

const mockContentByPath = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  exists: async path => mockContentByPath.has(path),
  mkdir: async () => {},
  unlink: async path => mockContentByPath.delete(path),
  writeFile: jest.fn(),
}));

jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    constructor(uri) {
      this.path = uri.replace('file://', '');
    }

    write(bytes, {append} = {}) {
      const earlierChunks = append ? mockContentByPath.get(this.path) : [];
      mockContentByPath.set(this.path, [...earlierChunks, bytes]);
    }

    async move(destination) {
      mockContentByPath.set(destination.path, mockContentByPath.get(this.path));
      mockContentByPath.delete(this.path);
    }
  },
}));

const files = createFileStore('users/ada');

/** Makes writes fail after their first characters. */
function failWrites({freeBytes}) {
  Paths.availableDiskSpace = freeBytes;
  fs.writeFile.mockImplementation(async (path, content) => {
    mockContentByPath.set(path, content.slice(0, 2));
    throw Object.assign(new Error('Write failed'), {code: 'EUNSPECIFIED'});
  });
}

beforeEach(() => {
  mockContentByPath.clear();
  fs.writeFile.mockImplementation(async (path, content) =>
    mockContentByPath.set(path, content),
  );
});

test('leaves only the earlier file when a write fails', async () => {
  await files.writeBase64('gear.geometry', 'AAAA');
  failWrites({freeBytes: 0});
  await files.writeBase64('gear.geometry', 'BBBB').catch(() => {});
  expect([...mockContentByPath]).toEqual([
    ['/documents/users/ada/gear.geometry', 'AAAA'],
  ]);
});

test.each([
  [1e6, 'storage/full'],
  [1e9, 'EUNSPECIFIED'],
])('a failed write with %d bytes free has code %s', async (freeBytes, code) => {
  failWrites({freeBytes});
  await expect(
    files.writeBase64('gear.geometry', 'AAAA'),
  ).rejects.toMatchObject({code});
});

test('writes 10 MB whole, in three chunks', async () => {
  const bytes = new Uint8Array(Buffer.alloc(10_000_000, 'abcdefg'));
  await files.writeBytes('gear.geometry', bytes);
  const chunks = mockContentByPath.get('/documents/users/ada/gear.geometry');
  expect(chunks.length).toBe(3);
  expect(Buffer.concat(chunks).equals(bytes)).toBe(true);
});
