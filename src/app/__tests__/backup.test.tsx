import {screen} from '@testing-library/react-native';
import {field, happen, launch, launchWith, restart, swipe, tap, type} from '../../../test/app';
import {backupFiles, backupOf, renamed} from '../../../test/backups';
import {exportBackup, importBackup, pickBackup} from '../../../test/backupScreens';
import {fakeDevice} from '../../../test/fakes/device';
import {picture, storedData, storedVouchers, voucher} from '../../../test/vouchers';
import {zipOf} from '../../../test/zips';

const LATER = '2026-12-20T00:00:00.000Z';
const LATEST = '2026-12-30T00:00:00.000Z';
const coded = (name, fields = {}) => voucher({name, barcodeValue: `code-${name}`, ...fields});
const photoNamed = name => ({...voucher().photo, name});
const see = text => expect(screen.getByText(text)).toBeOnTheScreen();

describe('moving to a new phone', () => {
  test('brings every voucher and photo, also those that share a photo or a code', async () => {
    const vouchers = [
      coded('Cake', {amount: 5000, spends: [{id: 's', amount: 1200, spentAt: LATER}]}),
      coded('Tea', {photo: photoNamed('Cake.jpg'), usedReason: 'gifted', giftMessage: '🎂'}),
      coded('Twin', {barcodeValue: 'code-Cake', updatedAt: LATER}),
      coded('Typed', {photo: null}),
    ];
    const old = await launchWith(vouchers);
    await tap('Settings', 'tab');
    see(/live only on this phone until you export them/);
    see('No backup yet');
    old.phone.disk.photos.set('unsaved.jpg', picture());
    const file = await exportBackup(old);
    old.phone.disk.photos.delete('unsaved.jpg');
    see('Last backup: Jan 7, 2027');
    expect([...old.phone.documents.saved.keys()]).toEqual(['dasseo-backup-2027-01-07.zip']);
    expect(Object.keys(file.files)).toEqual(['dasseo.json', 'photos/Cake.jpg', 'photos/Twin.jpg']);

    const device = await launch(fakeDevice());
    await pickBackup(device, file);
    see('4 vouchers, backed up on Jan 7, 2027');
    see('4 new, 0 updated, 0 already here');
    expect(await storedVouchers(device)).toEqual([]);
    await tap('Import');
    see('4 vouchers imported');
    expect(await storedVouchers(device)).toEqual(vouchers);
    expect(device.phone.disk.photos).toEqual(old.phone.disk.photos);
    expect([old, device].map(({phone}) => phone.documents.hasStagedCopy)).toEqual([false, false]);
  });

  test('asks for the password until it is the right one', async () => {
    const file = await exportBackup(await launchWith([voucher()]), 'open sesame');
    expect(file.password).toBe('open sesame');

    const device = await launch(fakeDevice());
    await pickBackup(device, file);
    await type('Password', 'open barley');
    await tap('Open');
    see(/Wrong password/);
    expect(field('Password').props.secureTextEntry).toBe(true);
    await tap('Show');
    expect(field('Password').props.secureTextEntry).toBe(false);
    await type('Password', 'open sesame');
    await tap('Open');
    await tap('Import');
    expect(await storedVouchers(device)).toEqual([voucher()]);
  });

  test("takes the settings that aren't about the old phone, and asks to notify", async () => {
    const aboutOnePhone = ['askedToNotify', 'hibernationDismissed', 'findNewPhotos'];
    const each = value => Object.fromEntries(aboutOnePhone.map(key => [key, value]));
    const chosen = {theme: 'dark', remindTime: '20:30', remind7: false};
    const device = await launch(fakeDevice({permission: 'undetermined'}));
    await importBackup(device, backupOf([voucher()], {settings: {...chosen, ...each(true)}}));
    expect((await storedData(device)).settings).toMatchObject({...chosen, ...each(false)});

    await tap('Allow');
    see('Last backup: Jan 3, 2027');
    expect(device.reminders.pending[0].fireAt).toBe(Date.parse('2027-01-14T20:30+09:00'));
  });

  test('keeps past alerts as read history, and raises none for the time since', async () => {
    const old = await launchWith([voucher(), coded('Short', {expiryDate: '2027-01-12'})]);
    await happen(() => old.phone.setClock('2027-01-10T10:00+09:00'));
    const past = (await storedData(old)).alerts.items;
    expect(past).toHaveLength(2);
    const file = await exportBackup(old);

    const device = await launch(fakeDevice({now: '2027-01-15T12:00+09:00'}));
    await importBackup(device, file);
    await restart(device);
    await happen(() => device.phone.setClock('2027-01-15T23:00+09:00'));
    expect((await storedData(device)).alerts.items).toEqual(
      past.map(alert => ({...alert, read: true})),
    );
    expect(device.reminders.delivered).toEqual([]);
  });

  test('brings gift drafts and sent messages, but no question about an open hand-off', async () => {
    const gifts = {
      drafts: [{voucherId: 'Americano', template: null, text: 'For you', replaced: []}],
      sentMessages: ['Newer', 'Older'],
      handOff: {voucherId: 'Americano', message: 'For you', startedAt: LATER},
    };
    const device = await launch(fakeDevice());
    await importBackup(device, backupOf([voucher()], {gifts}));
    expect((await storedData(device)).gifts).toEqual({...gifts, handOff: null});

    const other = {drafts: [{...gifts.drafts[0], text: 'Other'}], sentMessages: ['Other', 'Newer']};
    await importBackup(device, backupOf([voucher({updatedAt: LATER})], {gifts: other}));
    expect((await storedData(device)).gifts).toMatchObject({
      drafts: gifts.drafts,
      sentMessages: ['Newer', 'Older', 'Other'],
    });
  });

  test('opens a backup that a computer has unzipped and zipped again', async () => {
    const device = await launch(fakeDevice());
    await importBackup(
      device,
      zipOf({
        '내 백업/': '',
        '내 백업/photos/.DS_Store': 'x',
        '__MACOSX/내 백업/._dasseo.json': 'x',
        ...renamed(backupFiles([voucher()]), path => `내 백업/${path}`),
      }),
    );
    expect(await storedVouchers(device)).toEqual([voucher()]);
    expect(await device.photos.list()).toEqual(['Americano.jpg']);
  });

  test('migrates parts that are in an older format', async () => {
    const rows = require('./fixtures/format-1.json');
    const data = `{"exportedAt": "${LATER}", "vouchers": ${rows['vouchers/a/0']}}`;
    const device = await launch(fakeDevice());
    await importBackup(device, zipOf({'dasseo.json': data, 'photos/cake.jpg': picture()}));
    expect(await storedVouchers(device)).toMatchObject([
      {id: 'cake', spends: [], photo: {name: 'cake.jpg', crop: null}},
      {id: 'film', usedReason: 'gifted'},
    ]);
  });
});

describe('onto a phone that has vouchers', () => {
  test('the later change wins, by id or by code, and a second import changes nothing', async () => {
    const usedHere = coded('Used here', {usedReason: 'used', updatedAt: LATER});
    const onlyHere = coded('Only here', {barcodeValue: ''});
    const usedThere = coded('UsedThere', {usedReason: 'used', updatedAt: LATER});
    const sameCode = coded('Again', {barcodeValue: 'code-First', updatedAt: LATER});
    const onlyThere = coded('OnlyThere', {barcodeValue: ''});
    const device = await launchWith([usedHere, onlyHere, coded('UsedThere'), coded('First')]);
    const file = backupOf([coded('Used here'), usedThere, sameCode, onlyThere], {
      settings: {theme: 'dark'},
    });

    await pickBackup(device, file);
    see('1 new, 2 updated, 1 already here');
    await tap('Import');
    const {vouchers, settings} = await storedData(device);
    const merged = [usedHere, onlyHere, usedThere, {...sameCode, id: 'First'}, onlyThere];
    expect(vouchers.items).toEqual(merged);
    expect(await device.photos.list()).toEqual(merged.map(({photo}) => photo.name));
    expect(settings).toMatchObject({theme: 'system', lastBackupAt: null});

    device.storage.set.mockClear();
    await pickBackup(device, file);
    see('0 new, 0 updated, 4 already here');
    await tap('Import');
    see('No vouchers changed');
    expect(device.storage.set).not.toHaveBeenCalled();
    expect(device.phone.disk.photos.size).toBe(5);
  });

  test.each(['phone', 'backup'])(
    'a voucher saved again on the %s keeps its history',
    async side => {
      const histories = {
        Spent: {amount: 5000, spends: [{id: 's', amount: 1200, spentAt: LATER}]},
        Gifted: {usedAt: LATER, usedReason: 'gifted', giftMessage: '🎂'},
        Extended: {expiryDate: '2027-04-17', differsFromPhoto: true},
      };
      const [known, again] = [[], []];
      for (const [name, history] of Object.entries(histories)) {
        known.push(coded(name, {...history, updatedAt: LATER}));
        again.push(
          coded(name, {id: `${name}2`, memo: 'New', createdAt: LATEST, updatedAt: LATEST}),
        );
      }
      const device = await launchWith(side === 'phone' ? again : known);
      const file = backupOf(side === 'phone' ? known : again);
      await importBackup(device, file);
      expect(await storedVouchers(device)).toMatchObject(
        Object.values(histories).map(history => ({...history, memo: 'New'})),
      );
      await pickBackup(device, file);
      see('0 new, 0 updated, 3 already here');
    },
  );

  test('a change stays the later one, though the clock was ahead for the one before', async () => {
    const stampedAhead = voucher({updatedAt: '2028-01-01T00:00:00.000Z'});
    const device = await launchWith([stampedAhead]);
    await swipe(/Americano/);
    await importBackup(device, backupOf([stampedAhead]));
    expect(await storedVouchers(device)).toMatchObject([{usedReason: 'used'}]);
  });

  test('a photo whose name is taken or odd is stored under another', async () => {
    const device = await launchWith([voucher()]);
    const names = ['Americano.jpg', '%2e%2e ?#.jpg'];
    await importBackup(device, backupOf(names.map(name => coded(name, {photo: photoNamed(name)}))));

    const stored = (await storedVouchers(device)).map(({photo}) => photo.name);
    expect(stored.join()).toMatch(/^([\w-]+\.jpg,?){3}$/);
    expect(stored.map(name => device.phone.disk.photos.get(name))).toEqual([
      picture(),
      ...names.map(name => picture({name: `${name}, backed up`})),
    ]);
  });

  test('a missing photo costs only that photo, and a whole backup brings it later', async () => {
    const device = await launchWith([voucher()]);
    const lost = coded('Lost');
    const pointing = coded('Pointing', {photo: photoNamed('../dasseo.json')});
    const files = backupFiles([lost, pointing, coded('Whole')]);
    delete files['photos/Lost.jpg'];
    delete files['photos/../dasseo.json'];

    await pickBackup(device, zipOf(files));
    see('The file lacks the photo of 2 vouchers.');
    await tap('Import');
    expect((await storedVouchers(device)).slice(1)).toEqual([
      {...lost, photo: null},
      {...pointing, photo: null},
      coded('Whole'),
    ]);

    await importBackup(device, backupOf([lost]));
    expect(await storedVouchers(device)).toContainEqual(lost);
    expect(await device.photos.list()).toEqual(['Americano.jpg', 'Whole.jpg', 'Lost.jpg']);
  });

  test('a damaged voucher costs only itself', async () => {
    const device = await launchWith([voucher()]);
    await pickBackup(device, backupOf([coded('Bad', {expiryDate: 'soon'}), coded('Good')]));
    see('1 damaged voucher will be left out.');
    await tap('Import');
    expect(await storedVouchers(device)).toEqual([voucher(), coded('Good')]);
  });

  test('a later change that has no photo leaves the voucher its own', async () => {
    const device = await launchWith([voucher()]);
    const typed = voucher({id: 'typed', photo: null, memo: 'Later', updatedAt: LATER});
    await importBackup(device, backupOf([typed]));
    expect(await storedVouchers(device)).toMatchObject([{memo: 'Later', photo: voucher().photo}]);
    expect(await device.photos.list()).toEqual(['Americano.jpg']);
  });
});
