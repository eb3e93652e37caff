import { expect, it } from 'vitest';
import { buildNote } from '../../../../../test/support/records';
import { createTestDevice } from '../../../../../test/support/test-device';
import { createTestServer } from '../../../../../test/support/test-server';
import { listNotes } from './read-notes';

const ALL_NOTES = { folderId: null, searchText: '' };
const testServer = await createTestServer();

async function createReader(notes) {
  const user = await testServer.signIn();
  await user.seedRecords({ notes });
  const device = await createTestDevice(testServer, user);
  await device.runSync();
  return device.database.reader;
}

it('pages through pinned notes first, skipping and repeating none that share an `updatedAt`', async () => {
  const notes = Array.from({ length: 7 }, (_, index) => buildNote({ pinned: index > 3 }));
  const reader = await createReader([...notes, buildNote({ deleted: true })]);
  const listedNotes = [];
  for (let pageIndex = 0; pageIndex < 5; pageIndex++) {
    listedNotes.push(...(await listNotes(reader, ALL_NOTES, 2, listedNotes.at(-1))));
  }
  expect(listedNotes.map(({ id }) => id).sort()).toEqual(notes.map(({ id }) => id).sort());
  expect(listedNotes.map(({ pinned }) => pinned)).toEqual([true, true, true, false, false, false, false]);
});

it('searches title and text, ignoring case, accents and markup', async () => {
  const reader = await createReader([
    buildNote({ title: 'Puré', bodyHtml: '<p><strong>li</strong>món al 100%</p>' }),
    buildNote({ title: 'HTML', bodyHtml: '<p>&lt;b&gt;</p>' }),
  ]);
  const expectedTitles = { 'pure LIMON': ['Puré'], '%': ['Puré'], '<b>': ['HTML'], strong: [], lt: [], _: [] };
  for (const [searchText, titles] of Object.entries(expectedTitles)) {
    const matches = await listNotes(reader, { ...ALL_NOTES, searchText }, 10, null);
    expect(matches.map(({ title }) => title)).toEqual(titles);
  }
});
