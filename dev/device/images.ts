import {wrap, type Remote} from 'comlink';
import type {PickedImage} from '../../src/shared/device';
import type {ImageWorker} from './imageWorker';

let started: Remote<ImageWorker> | undefined;

/** Decodes and draws off the main thread, as a phone does. */
export const imageWorker = () =>
  (started ??= wrap(new Worker(new URL('./imageWorker.ts', import.meta.url), {type: 'module'})));

export const pickedImageOf = (file: Blob): PickedImage => ({
  uri: URL.createObjectURL(file),
  bytes: file.size,
  name: file instanceof File ? file.name : undefined,
});

export const fileOf = async ({uri}: PickedImage): Promise<Blob> => (await fetch(uri)).blob();
