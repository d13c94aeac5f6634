import type {Page} from '../page/page';
import {keyOf} from '../page/text';

const PIN_WORD =
  '(?:\\bpin(?![a-z])|핀 ?(?:번호|코드)|인증 ?(?:번호|코드)|비밀 ?번호|비번|password|passcode)';
const PIN_VALUE = '((?=[a-z-]*\\d)[a-z\\d]{3,}(?:-[a-z\\d]+| \\d{4}\\b)*)(?![a-z\\d]|자리)';
const NAMED_PIN = new RegExp(
  `${PIN_WORD} ?(?:번호|코드|number|code|no)?(?: is|[은는])?[^a-z\\d가-힣]*${PIN_VALUE}`,
  'i',
);
const LABELLED_PIN = new RegExp(`^[^a-z\\d가-힣]*${PIN_VALUE}`, 'i');

/** Whether a memo holds a PIN, as the reader writes it or as someone would type it. */
export function holdsPin(memo: string): boolean {
  const text = memo.normalize('NFKC');
  return NAMED_PIN.test(text) || /^\s*\d{4,8}\s*$/m.test(text);
}

/** The memo for each of these codes. A pack may have a PIN a code, or one for all. */
export function pinMemos(page: Page, codes: string[]): string[] {
  const codeKeys = new Set(codes.map(keyOf));
  const pins = page.lines
    .flatMap(line => {
      const field = page.fieldOn(line);
      return (
        (field?.kind === 'pin' ? LABELLED_PIN.exec(field.value) : NAMED_PIN.exec(line.text))?.[1] ??
        []
      );
    })
    .filter(pin => !codeKeys.has(keyOf(pin)));
  const shared = [...new Set(pins)].join(', ');
  return codes.map(
    (_, index) => shared && `PIN ${pins.length === codes.length ? pins[index] : shared}`,
  );
}
