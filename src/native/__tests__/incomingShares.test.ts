import {FILE_BYTES} from '../../../test/native/disk';
import {SCREENSHOT} from '../../../test/native/media';
import {bootPhone, PLATFORMS, startDevice, startPhone} from '../../../test/native/phone';

const settle = () => new Promise(setImmediate);

async function listenTo({incomingShares}) {
  const shares = [];
  const stop = incomingShares.onShare(share => shares.push(share));
  await settle();
  return {shares, stop, names: () => shares.flatMap(({images}) => images.map(({name}) => name))};
}

describe.each(PLATFORMS)('a share to the app on %s', os => {
  it('launches it with a picture that outlasts the clean-up at start', async () => {
    const {shareToApp, disk} = bootPhone(os);
    const name = '생일 쿠폰 #1 100%.png';
    shareToApp({files: [{name}]});
    const device = startDevice();
    await settle();

    const {shares} = await listenTo(device);
    const uri = expect.stringMatching(/^file:[\w/.-]+$/);
    expect(shares).toEqual([{images: [{uri, name, bytes: FILE_BYTES}], leftOut: 0, text: ''}]);
    const [image] = shares[0].images;
    expect(await device.photos.measure(image)).toEqual(SCREENSHOT);
    await device.photos.release(image);
    expect(disk.files.size).toBe(0);
  });

  it('comes once, however often the user returns', async () => {
    const {device, shareToApp, setAppState} = startPhone(os);
    const {names} = await listenTo(device);
    shareToApp({files: [{name: 'a.png'}]});
    shareToApp({files: [{name: 'b.png'}]});
    await settle();
    setAppState('background');
    setAppState('active');
    await settle();
    expect(names()).toEqual(['a.png', 'b.png']);
    expect((await listenTo(startDevice())).shares).toEqual([]);
  });

  it('waits for the next listener when the last leaves just as it arrives', async () => {
    const {device, shareToApp} = startPhone(os);
    const first = await listenTo(device);
    shareToApp({files: [{name: 'a.png'}]});
    first.stop();
    await settle();
    shareToApp({files: [{name: 'b.png'}]});
    expect((await listenTo(device)).names()).toEqual(['a.png', 'b.png']);
    expect(first.shares).toEqual([]);
  });
});

it('takes a file that iOS opens while the app stays active', async () => {
  const {device, shareToApp} = startPhone('ios');
  const {names} = await listenTo(device);
  shareToApp({files: [{name: 'a.png'}], staysActive: true});
  await settle();
  expect(names()).toEqual(['a.png']);
});

describe('a share to the app on Android', () => {
  async function received(content) {
    const {device, shareToApp} = startPhone('android');
    shareToApp(content);
    return (await listenTo(device)).shares[0];
  }

  it('may be text', async () => {
    const text = '[기프티콘] 소금빵\n쿠폰번호 9851 0574 6077';
    expect(await received({text})).toEqual({images: [], leftOut: 0, text});
  });

  it('counts the pictures past the first 100', async () => {
    const {images, leftOut} = await received({files: Array(103).fill({})});
    expect([images.length, leftOut]).toEqual([100, 3]);
  });

  it('says why a file did not arrive, and keeps the others', async () => {
    const {images} = await received({
      files: [
        {
          name: 'a.png',
          error: 'java.io.IOException: write failed: ENOSPC (No space left on device)',
        },
        {error: 'java.lang.SecurityException: Permission Denial: opening provider'},
        {name: 'c.png'},
      ],
    });
    expect(images.map(({name, missing}) => [name, missing])).toEqual([
      ['a.png', 'storageFull'],
      [undefined, 'unreadable'],
      ['c.png', undefined],
    ]);
  });
});
