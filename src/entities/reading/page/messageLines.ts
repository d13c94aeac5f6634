import {labelOf, type Label} from './labels';
import {LONGEST_LINE, splitAtLabels, type Line} from './lines';
import {keyOf, tidy} from './text';

const CARRIER_MARKS = /[[(] ?(?:web ?발신|국[외제] ?발신|광고) ?[\])]/gi;
const BULLET = /^(?:[^\p{L}\p{N}[(【<'"‘“「~₩$]|[\u1100-\u11ff]|o )+/u;
const TRAILING_SIGNS = /[\s/|,(\p{So}※-]+$/u;
/** In a message sent as one line: a slash, a bar or a bullet before a label, a date or a number. */
const ITEM_BREAK =
  /[/|](?= ?(?:[가-힣A-Z][가-힣A-Z ]{1,9}:|~|20\d\d[년./-] ?\d|\d{4}[ -]?\d{4}[ -]?\d{4}))| (?=[■-◿※])/;
const LINK = /https?:\/\/\S+/g;
/** Words that go on from a label's word as a note would: 교환처 사정에 따라…. */
const NOTE =
  /(?:니다|[세해어]요|불가|가능|참[조고]|확인|안내|문의|상이|변경|제외|[있없]음)[^가-힣]*$/;

function labelIn(text: string): Label | undefined {
  const label = labelOf(text, true);
  const holdsWords = label?.kind === 'name' || label?.kind === 'brand';
  return holdsWords && NOTE.test(text.split(':')[0]!) ? undefined : label;
}

/** The lines of pasted text, one item each, without their bullets and links. */
export function messageLinesOf(message: string): Line[] {
  return message
    .replace(LINK, '')
    .replace(/[①-⑳]/g, '-')
    .split(/[\n\r\u2028\u2029]/)
    .flatMap(line => tidy(line).replace(CARRIER_MARKS, '').split(ITEM_BREAK))
    .map(item => item.slice(0, LONGEST_LINE))
    .flatMap(item =>
      item.split(':').length === 2 && labelIn(item) ? [{text: item}] : splitAtLabels({text: item}),
    )
    .map(({text}) => text.replace(BULLET, '').replace(TRAILING_SIGNS, ''))
    .map(text => ({text, key: keyOf(text), label: labelIn(text)}))
    .filter(({key}) => key);
}
