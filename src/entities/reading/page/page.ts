import {fieldsOf, type Field} from './fields';
import {neighboursIn, type Line, type Neighbours} from './lines';
import {hasHangul} from './text';

export interface Page extends Neighbours {
  lines: Line[];
  fields: Field[];
  /** Pasted text: nothing in it is wrapped or misread. */
  isExact: boolean;
  isKorean: boolean;
  hasKoreanDates: boolean;
  /** The field whose value is on this line. */
  fieldOn(line: Line): Field | undefined;
}

export interface Finding {
  value: string;
  unsure: boolean;
}

const LEAST_KOREAN_SHARE = 0.2;

export function pageOf(lines: Line[], isExact: boolean): Page {
  const neighbours = neighboursIn(lines);
  const fields = fieldsOf(lines, neighbours, isExact);
  const byLine = new Map(fields.map(field => [field.line, field]));
  const isKorean =
    lines.filter(line => hasHangul(line.text)).length > LEAST_KOREAN_SHARE * lines.length;
  // A Korean app may frame a foreign voucher, so the expiry's own label has the first say.
  const expiryLabel = lines.find(({label}) => label?.kind === 'expiry');
  return {
    ...neighbours,
    lines,
    fields,
    isExact,
    isKorean,
    hasKoreanDates: expiryLabel ? hasHangul(expiryLabel.text) : isKorean,
    fieldOn: line => byLine.get(line),
  };
}
