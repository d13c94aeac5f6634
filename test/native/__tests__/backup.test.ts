import {backupFiles} from '../../backups';
import {voucher} from '../../records';
import {zipOf} from '../../zips';
import {launch} from '../launch';
import {bootPhone, PLATFORMS} from '../phone';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-07T12:00+09:00')}));
afterEach(() => jest.useRealTimers());

it.each(PLATFORMS)('imports a backup and exports it again, reading no photo, on %s', async os => {
  const phone = bootPhone(os);
  const {documents, disk, notifications} = phone;
  const files = backupFiles([voucher()]);
  documents.toPick = zipOf(files, {password: 'old'});
  const readFile = jest.spyOn(disk.library, 'readFile');
  const {screen, act, waitFor} = await launch(phone);
  const {fireEvent} = require('@testing-library/react-native/pure');
  async function tap(name, role = 'button') {
    fireEvent.press(await screen.findByRole(role, {name}));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  await tap('Settings', 'tab');
  await tap('Import backup');
  fireEvent.changeText(screen.getByLabelText('Password'), 'old');
  for (const button of ['Open', 'Import', 'Allow', 'Export backup']) await tap(button);
  fireEvent.changeText(screen.getByLabelText('Password'), 'new');
  await tap('Export');
  await screen.findByText('Last backup: Jan 7, 2027');

  const saved = documents.saved.get('dasseo-backup-2027-01-07.zip');
  expect(saved).toMatchObject({
    password: 'new',
    files: {...files, 'dasseo.json': expect.stringContaining(JSON.stringify([voucher()]))},
  });
  expect(readFile.mock.calls).toEqual([[expect.stringMatching(/dasseo\.json$/)]]);
  await waitFor(() => expect(notifications.pending.size).toBe(5));
  expect([...disk.files.keys()]).toEqual([
    `${disk.library.DocumentDirectoryPath}/photos/Americano.jpg`,
  ]);
  await screen.unmountAsync();
});
