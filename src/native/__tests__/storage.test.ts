import {nativeError} from '../../../test/native/nativeModule';
import {PLATFORMS, startPhone} from '../../../test/native/phone';

const sqliteError = (message: string) =>
  Object.assign(nativeError('AsyncStorageError', message), {userInfo: {type: 'SqliteException'}});

describe.each(PLATFORMS)('storage on %s', os => {
  it('keeps, lists and removes values', async () => {
    const {storage} = startPhone(os).device;
    for (const key of ['a', 'b', 'c']) await storage.set(key, `쿠폰 ${key}`);
    await storage.remove(['a', 'c']);
    expect(await storage.keys()).toEqual(['b']);
    expect([await storage.get('a'), await storage.get('b')]).toEqual([null, '쿠폰 b']);
  });

  it("rejects with SQLite's words, and never passes a failed read off as empty", async () => {
    const {device, native} = startPhone(os);
    native.RNAsyncStorage.setValues.mockRejectedValue(sqliteError('database or disk is full'));
    native.RNAsyncStorage.getValues.mockRejectedValue(sqliteError('disk I/O error'));
    await expect(device.storage.set('a', '1')).rejects.toThrow('database or disk is full');
    await expect(device.storage.get('a')).rejects.toThrow('disk I/O error');
  });
});
