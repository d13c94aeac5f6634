import type {TextLine} from '../../../shared/device';
import {fieldsOf, type Field} from './fields';
import {linesOf, type Line} from './lines';
import {hasHangul} from './text';

export interface Page {
  lines: Line[];
  fields: Field[];
  isKorean: boolean;
  /** The field whose value is on this line. */
  fieldOn(line: Line): Field | undefined;
}

export interface Finding {
  value: string;
  unsure: boolean;
}

export function pageOf(recognized: readonly TextLine[]): Page {
  const lines = linesOf(recognized);
  const fields = fieldsOf(lines);
  const byLine = new Map(fields.map(field => [field.line, field]));
  return {
    lines,
    fields,
    isKorean: lines.filter(line => hasHangul(line.text)).length > lines.length / 5,
    fieldOn: line => byLine.get(line),
  };
}
