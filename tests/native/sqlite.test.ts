import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import { nativeSqlite } from '../../src/services/native/sqlite';

// Only the C++ object is replaced: the library's own statement queue runs.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      init: jest.fn(),
      open: jest.fn(),
      close: jest.fn(),
      executeAsync: jest.fn(async () => ({ results: [{ title: 'Žádost' }] })),
    }),
  },
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { LibraryDir: '/Library', DocumentDir: '/files' },
    exists: async () => true,
    unlink: jest.fn(),
  },
}));

test('returns the rows of a statement', async () => {
  const connection = await nativeSqlite.openDatabase('rows');

  const rows = await connection.execute('SELECT title FROM records WHERE id = ?', ['r1']);

  expect(rows).toEqual([{ title: 'Žádost' }]);
});

test('opens a database when no connection is left from a reload', async () => {
  jest.mocked(NitroSQLite.native.close).mockImplementationOnce(() => {
    throw new Error('first is not open');
  });

  await nativeSqlite.openDatabase('first');

  expect(NitroSQLite.native.open).toHaveBeenLastCalledWith('first', 'databases/first');
});

test('closes a database that has a pending statement', async () => {
  const connection = await nativeSqlite.openDatabase('busy');
  void connection.execute('SELECT title FROM records');

  await expect(connection.close()).resolves.toBeUndefined();
});

test.each([
  ['ios', '/Library/Application Support/databases/old'],
  ['android', '/files/databases/old'],
] as const)('deletes the database directory on %s', async (platform, expectedDirectory) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativeSqlite.deleteDatabase('old');

  expect(BlobUtil.fs.unlink).toHaveBeenLastCalledWith(expectedDirectory);
});
