import {STORED_PARTS, type StoredData} from '../../entities/stored-data';
import type {Writer} from './writer';

interface Options {
  /** Awaited before each write. Whatever is asked for meanwhile joins that write. */
  delay(): Promise<void>;
  /** Returns the state to what storage holds, and gives the state that results. */
  rollBack(stored: StoredData): StoredData;
}

interface Batch {
  erases?: boolean;
  hurried?: boolean;
}

// redux-persist goes on changing the object that it hands over.
const snapshotOf = (state: StoredData) =>
  Object.fromEntries(STORED_PARTS.map(part => [part, state[part]])) as StoredData;

/**
 * Runs one write at a time. When one fails, so does the one waiting behind it: its changes were
 * made on top of those that are being rolled back.
 */
export function createWriteQueue(writer: Writer, {delay, rollBack}: Options) {
  let latest = writer.stored();
  let waiting: Batch | null = null;
  let lastWrite = Promise.resolve();

  async function run(batch: Batch) {
    if (!batch.hurried) await delay();
    const data = latest;
    waiting = null;
    try {
      if (batch.erases) await writer.erase();
      await writer.write(data);
    } catch (error) {
      waiting = null;
      lastWrite = Promise.resolve();
      // What the rollback derives anew waits for the next change, or a full disk would loop.
      latest = snapshotOf(rollBack(writer.stored()));
      throw error;
    }
  }

  function nextBatch() {
    if (waiting) return waiting;
    const batch: Batch = {};
    lastWrite = lastWrite.then(() => run(batch));
    // Only a caller that waits for the write is told that it failed.
    lastWrite.catch(() => {});
    return (waiting = batch);
  }

  // Stores what loading repaired, and finishes a delete that was cut short.
  nextBatch();

  return {
    read: writer.stored,
    write(data: StoredData) {
      if (STORED_PARTS.every(part => data[part] === latest[part])) return;
      latest = snapshotOf(data);
      nextBatch();
    },
    erase: () => void (nextBatch().erases = true),
    /** Has the write that was just asked for skip its delay. */
    hurry: () => void (nextBatch().hurried = true),
    /** Settles with the write that holds everything asked for so far. */
    written: () => lastWrite,
  };
}

export type WriteQueue = ReturnType<typeof createWriteQueue>;
