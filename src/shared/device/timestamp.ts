import type {Clock} from './system';

/** The present moment, as records store it. */
export const timestampOf = (clock: Clock): string => new Date(clock.now()).toISOString();
