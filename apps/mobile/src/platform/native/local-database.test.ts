import { expect, it, jest } from '@jest/globals';
import { openDatabaseSync } from 'expo-sqlite';
import { openLocalDatabase } from './local-database.ts';

jest.mock('expo-sqlite', () => jest.requireActual('../../../test/native/expo-sqlite-mock.ts'));

function openTestDatabase() {
  const database = openLocalDatabase();
  database.executeScript(`
    CREATE TABLE parents (id INTEGER PRIMARY KEY);
    CREATE TABLE children (parent_id INTEGER REFERENCES parents);
    INSERT INTO parents VALUES (1), (2), (3);
  `);
  return database;
}

it('shares no native handle with an earlier attempt', () => {
  openLocalDatabase();

  expect(openDatabaseSync).toHaveBeenLastCalledWith('streetglow.db', { useNewConnection: true });
});

it('enforces foreign keys', () => {
  expect(() => openTestDatabase().runStatement('INSERT INTO children VALUES (9)')).toThrow('FOREIGN KEY');
});

it('enables overwriting of deleted rows', () => {
  expect(openTestDatabase().getFirstRow('PRAGMA secure_delete')).toEqual({ secure_delete: 1 });
});

it('returns the number of changed rows', () => {
  expect(openTestDatabase().runStatement('DELETE FROM parents WHERE id > ?', [1])).toBe(2);
});

it('binds the parameters of a query', () => {
  expect(openTestDatabase().getRows('SELECT id FROM parents WHERE id > ?', [1])).toEqual([{ id: 2 }, { id: 3 }]);
});

it('rolls back a transaction that throws', () => {
  const database = openTestDatabase();

  expect(() =>
    database.runTransaction(() => database.executeScript('DELETE FROM parents; INSERT INTO children VALUES (1)')),
  ).toThrow('FOREIGN KEY');
  expect(database.getRows('SELECT id FROM parents')).toHaveLength(3);
});
