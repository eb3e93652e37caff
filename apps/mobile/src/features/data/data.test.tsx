import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createApiUser, pressAlertButton, renderApp } from '../../../../../test/native/render-app';
import { SPLITWISE_CSV, STATEMENT_CSV } from '../../../../../test/support/import-files';
import { buildMovement } from '../../../../../test/support/records';
import { pickFile, shareFile } from '../../platform/files';
import { readWorkbook, writeWorkbook } from '../../platform/xlsx/workbook-codec';

jest.mock('../../platform/files', () => ({ pickFile: jest.fn(), shareFile: jest.fn(), deleteCachedFiles: jest.fn() }));

function mockPickedFile(name, text) {
  const bytes = new TextEncoder().encode(text);
  pickFile.mockResolvedValue({ name, byteCount: bytes.length, readBytes: async () => bytes });
}

it('imports a statement after asking for the date order', async () => {
  mockPickedFile('resumen.csv', STATEMENT_CSV);
  renderApp(await createApiUser(), '/data/import');
  fireEvent.press(await screen.findByText('Choose a file'));
  fireEvent.press(await screen.findByText('Jan 12, 2026'));
  await screen.findAllByText('Feb 12, 2026');
  fireEvent.press(screen.getByText('Import 3 movements'));
  expect(await screen.findByText('3 movements imported')).toBeOnTheScreen();
});

it('shares an export and a backup, and restores that backup', async () => {
  const user = await createApiUser();
  await user.seedRecords({ movements: [buildMovement({ note: 'Empanadas' })] });
  renderApp(user, '/data');
  fireEvent.press(await screen.findByText('All movements'));
  await pressAlertButton('CSV');
  await waitFor(() => expect(shareFile.mock.lastCall[0].content).toContain(';Empanadas;'));

  fireEvent.press(screen.getByText('Save a backup'));
  await waitFor(() => expect(shareFile.mock.lastCall[0].mimeType).toBe('application/json'));
  mockPickedFile('backup.json', shareFile.mock.lastCall[0].content);
  fireEvent.press(screen.getByText('Restore a backup'));
  await pressAlertButton('Restore');
  expect(await screen.findByText('Your account already has everything in this backup.')).toBeOnTheScreen();
});

it('previews the balances of a Splitwise export, and asks for the missing member', async () => {
  mockPickedFile('bariloche_2027-01-05_export.csv', SPLITWISE_CSV);
  renderApp(await createApiUser(), '/data/splitwise');
  fireEvent.press(await screen.findByText('Choose a file'));
  expect(await screen.findByDisplayValue('Bariloche')).toBeOnTheScreen();
  expect(screen.getByText('+$ 5.500')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Create group'));
  expect(await screen.findByText('None of them')).toBeOnTheScreen();
});

it('reads a worksheet over 512 kB in a runtime without Worker', async () => {
  const rows = Array(6_000).fill([{ date: '2027-01-15' }, { amountMinor: -4_590 }, 'Café']);
  const [{ table }] = await readWorkbook(await writeWorkbook(rows));
  expect([typeof Worker, table.length, table.at(-1)]).toEqual(['undefined', 6_000, ['2027-01-15', '-45.90', 'Café']]);
});
