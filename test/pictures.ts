import {picture} from './records';

export const codeNumber = number => String(900_011_110_000 + number);

/** "Coffee 1", "Coffee 2" and so on, each with a code of its own. */
export const numberedPicture = (number, fields = {}) =>
  picture({name: `Coffee ${number}`, code: codeNumber(number), ...fields});

export const numberedPictures = count =>
  Array.from({length: count}, (_, index) => numberedPicture(index + 1));

export const ordinaryPicture = (text = 'Sunset at the beach', barcodes = []) =>
  picture({content: {lines: [{text}], barcodes}});

/** Vouchers one under another, with a place for each line and barcode. */
export function framedPicture(...vouchers) {
  const content = {lines: [], barcodes: []};
  vouchers.forEach(({extra = [], ...fields}, index) => {
    const {lines, barcodes} = picture(fields).content;
    const top = 50 + 700 * index;
    content.barcodes.push({...barcodes[0], frame: {left: 60, top, width: 600, height: 150}});
    [...lines.map(({text}) => text), ...extra].forEach((text, row) =>
      content.lines.push({
        text,
        frame: {left: 60, top: top + 200 + 60 * row, width: 25 * text.length, height: 32},
      }),
    );
  });
  return picture({content});
}

export const voucherMessage = (name = 'Latte', code = '0731 5526 9048') =>
  `[Web발신]\n상품명: ${name}\n교환처: Cafe B\n쿠폰번호: ${code}\n유효기간: 2027.03.15`;
