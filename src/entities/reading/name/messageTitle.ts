import type {BrandBook} from '../brand/brandBook';
import type {Line} from '../page/lines';
import type {Page} from '../page/page';
import {cheapest, digitsOf, hasLetters, keyOf} from '../page/text';
import {brandTagOf} from './brandTag';
import type {Title} from './chooseTitle';
import {isBoilerplate, isCategory, isNote, isSentence, soundsLikeProduct} from './wording';

const LABELLED_OR_ADDRESSED = /: |거부|고객님/;
const QUOTED = /['"‘“「<]([^'"‘“「<]{2,40})['"’”」>]/;
const ANNOUNCED =
  /^(?:.*(?:님(?:께서|[이께의,])?|보낸|[하내]신|[!,]) )?(.{2,40}?)(?:[이가을를] | )(?:도착|발급|발송|지급|보내|보냈|선물[하했]|드[려립]|(?:구매|예매|결제)가)/;
/** A line with more is a number or a date. */
const MOST_DIGITS = 7;

/** Drops an opening bracket that is no part of the name, as in "[모바일쿠폰] 라떼". */
function withoutCategory(text: string): string {
  const [bracket = '', inside = ''] = /^[[【]([^\]】]+)[\]】] ?/.exec(text) ?? [];
  return inside && isCategory(inside) ? withoutCategory(text.slice(bracket.length)) : text;
}

const unbracketed = (text: string) => text.replace(/^[[【<]([^\]】>]+)[\]】>]$/, '$1');

const isWorded = (text: string) => hasLetters(text) && !isBoilerplate({text, key: keyOf(text)});

/** The title in pasted text: labelled, on a line of its own, or else named in a sentence. */
export function messageTitle(page: Page, book: BrandBook, codeLines: ReadonlySet<Line>): Title {
  const titled = (name: string, unsure: boolean, heading = '') => ({
    name,
    heading,
    unsure,
    lines: [],
  });
  const [field, ...repeats] = page.fields.filter(
    ({kind, value, line}) => kind === 'name' && hasLetters(value) && !codeLines.has(line),
  );
  if (field)
    return titled(
      field.value,
      repeats.some(({value}) => value !== field.value),
    );

  const isDetail = (line: Line) => Boolean(line.label || page.fieldOn(line)) || codeLines.has(line);
  const free = page.lines.filter(line => !isDetail(line));
  const isBrand = (text: string) => book.named(text)?.cost === 0;
  const brandOver = (line: Line) =>
    page
      .before(line)
      .slice(0, 1)
      .find(({text}) => isBrand(text))?.text ?? '';
  const namesProduct = (text: string) =>
    soundsLikeProduct(text) ||
    (isBrand(brandTagOf(text)) && isWorded(text.replace(brandTagOf(text), '')));
  const standing = free
    .filter(({text}) => !isSentence(text) && !isNote(text) && !LABELLED_OR_ADDRESSED.test(text))
    .map(line => ({line, name: withoutCategory(unbracketed(line.text)), isWhole: true}));
  const mentioned = free.map(line => {
    const text = withoutCategory(line.text);
    return {
      line,
      name: unbracketed((QUOTED.exec(text) ?? ANNOUNCED.exec(text))?.[1] ?? ''),
      isWhole: false,
    };
  });
  const choices = [...standing, ...mentioned]
    .filter(({name}) => isWorded(name) && !isBrand(name))
    .map(choice => ({
      ...choice,
      isProduct: namesProduct(choice.name) || brandOver(choice.line) !== '',
      isAboveDetails: !page.before(choice.line).some(isDetail),
    }))
    .filter(({name, isProduct}) => isProduct || digitsOf(name).length <= MOST_DIGITS);
  const best = cheapest(
    choices,
    ({isProduct, isAboveDetails}) => -2 * Number(isAboveDetails) - Number(isProduct),
  );
  if (!best) return titled('', false);

  const isClear = ({isWhole, isProduct, isAboveDetails}: typeof best) =>
    isWhole && isProduct && isAboveDetails;
  return titled(
    best.name,
    !isClear(best) || choices.filter(isClear).length > 1,
    brandOver(best.line),
  );
}
