import {createStore, del, get, set} from 'idb-keyval';
import {createEventBuffer} from '../../src/native/eventBuffer';
import {MAX_PHOTOS_AT_ONCE, type IncomingShare, type IncomingShares} from '../../src/shared/device';
import {pickedImageOf} from './images';

interface SharedContent {
  files?: File[];
  text?: string;
}

const database = createStore('dasseo-shares', 'shares');
const shares = createEventBuffer<IncomingShare>();

export function shareToOpenApp({files = [], text = ''}: SharedContent): void {
  const images = files.slice(0, MAX_PHOTOS_AT_ONCE).map(pickedImageOf);
  shares.post({images, leftOut: files.length - images.length, text});
}

export async function shareToClosedApp(content: SharedContent): Promise<void> {
  await set('atLaunch', content, database);
  location.reload();
}

export async function openIncomingShares(): Promise<IncomingShares> {
  const atLaunch = await get<SharedContent>('atLaunch', database);
  if (atLaunch) {
    shareToOpenApp(atLaunch);
    await del('atLaunch', database);
  }
  return {onShare: shares.subscribe};
}
