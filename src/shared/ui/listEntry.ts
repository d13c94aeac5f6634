/** A record, or a heading given as text. */
export type ListEntry = {id: string} | string;

export const idOf = (entry: ListEntry) => (typeof entry === 'string' ? `# ${entry}` : entry.id);

/** With text at its normal size. */
export const USUAL_ROW_HEIGHT = 68;
