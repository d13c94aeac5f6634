import {isNote, isSentence} from '../name/wording';
import {labelOf, type Label} from './labels';
import {LONGEST_LINE, splitAtLabels, type Line} from './lines';
import {keyOf, tidy} from './text';

const CARRIER_MARKS = /[[(] ?(?:web ?발신|국[외제] ?발신|광고) ?[\])]/gi;
const BULLET = /^(?:[^\p{L}\p{N}[(【<'"‘“「~₩$]|[\u1100-\u11ff]|o )+/u;
const TRAILING_SIGNS = /[\s/|,(\p{So}※-]+$/u;
/** In a message sent as one line: a slash, a bar or a bullet before a label, a date or a number. */
const ITEM_BREAK =
  /[/|](?= ?(?:[가-힣A-Z][가-힣A-Z ]{1,9}:|~|20\d\d[년./-] ?\d|(?:No\. ?)?\d{4}[ -]?\d{4}[ -]?\d{4}))| (?=[■-◿※])/;
const LINK = /https?:\/\/\S+/g;
const NUMBER_IN_SENTENCE = /(번호|코드)[은는] (?=\W?[\dA-Z]{4})/;

/** Notes start with a label's word too: 교환처 사정에 따라 변경, 쿠폰번호 분실 시 1588-0000. */
function labelIn(text: string): Label | undefined {
  const label = labelOf(text, true);
  const [head = '', value] = text.split(':');
  if (label?.kind === 'name' || label?.kind === 'brand') {
    // 상품명 may be followed by any words, but 상품 or 쿠폰 may head a note.
    const wording = label.kind === 'name' && !head.includes('명') ? text : head;
    return isSentence(wording) || isNote(wording) ? undefined : label;
  }
  const holdsNumber = label?.kind === 'code' || label?.kind === 'pin';
  return holdsNumber && value === undefined && /^[가-힣]/.test(label.rest) ? undefined : label;
}

/** The lines of pasted text, one item each, without their bullets and links. */
export function messageLinesOf(message: string): Line[] {
  return message
    .replace(LINK, '')
    .replace(/[①-⑳]/g, '-')
    .split(/[\n\r\u2028\u2029]/)
    .flatMap(line =>
      tidy(line).replace(CARRIER_MARKS, '').replace(NUMBER_IN_SENTENCE, '$1: ').split(ITEM_BREAK),
    )
    .map(item => item.slice(0, LONGEST_LINE))
    .flatMap(item =>
      item.split(':').length === 2 && labelIn(item) ? [{text: item}] : splitAtLabels({text: item}),
    )
    .map(({text}) => text.replace(BULLET, '').replace(TRAILING_SIGNS, ''))
    .map(text => ({text, key: keyOf(text), label: labelIn(text)}))
    .filter(({key}) => key);
}
