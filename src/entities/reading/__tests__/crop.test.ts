import {bars, lineAt, moved, readAll, tableCard} from './read';

const barcodes = [bars('441088273051')];
const CARD = ['치즈떡볶이 세트', '4410 8827 3051', '유효기간', '2027.03.15'];

/** For each voucher, the texts of which its crop shows any part. */
function shown(lines, size, codes = barcodes) {
  return readAll(lines, {barcodes: codes, size}).readings.map(({crop}) => {
    const meets = (frame, start, extent) =>
      frame[start] + frame[extent] > crop[start] * size[extent] + 0.01 &&
      frame[start] < (crop[start] + crop[extent]) * size[extent] - 0.01;
    return lines
      .filter(({frame}) => meets(frame, 'left', 'width') && meets(frame, 'top', 'height'))
      .map(({text}) => text);
  });
}

function expectShown(texts, wanted, unwanted) {
  expect(texts).toEqual(expect.arrayContaining(wanted));
  expect(texts.filter(text => unwanted.includes(text))).toEqual([]);
}

test('a saved card is whole, and without frames or a size its place is unknown', () => {
  const size = {width: 760, height: 1560};
  const cropOf = (lines, options) => readAll(lines, {barcodes, ...options}).readings[0].crop;
  expect(cropOf(tableCard(), {size})).toEqual({left: 0, top: 0, width: 1, height: 1});
  expect(cropOf(tableCard())).toBeNull();
  expect(cropOf(CARD, {size})).toBeNull();
});

test('a card in a chat comes without the status bar, the sender and the talk', () => {
  const around = [
    lineAt(40, 20, 30, 'SKT 9:28'),
    lineAt(60, 300, 32, '현관 번호 바꿨어'),
    lineAt(140, 480, 28, '엄마'),
    lineAt(870, 1990, 22, '오후 3:12'),
    lineAt(180, 2070, 32, '내일 병원 같이 가자'),
  ];
  const [texts] = shown([...around, ...moved(tableCard(), 100, 500)], {width: 1080, height: 2400});
  expectShown(
    texts,
    CARD,
    around.map(({text}) => text),
  );
});

test('talk around a centred card is left out, though nothing shows that it is a screenshot', () => {
  const lines = [
    lineAt(30, 20, 30, '현관 번호 바꿨어'),
    ...moved(tableCard(), 0, 60),
    lineAt(30, 1660, 30, '내일 보자'),
  ];
  expectShown(shown(lines, {width: 760, height: 1720})[0], CARD, ['현관 번호 바꿨어', '내일 보자']);
});

test('a message comes without its sender, even one named between the bars and the fields', () => {
  const rows = [
    '엄마님이 보낸 선물입니다.',
    '▶상품명: 라떼',
    '▶쿠폰번호: 441088273051',
    '▶유효기간: 2027-03-15',
    '▶보낸사람: 엄마',
  ];
  const lines = [
    lineAt(110, 140, 50, '010-0000-0000'),
    ...rows.map((text, row) => lineAt(90, 800 + 65 * row, 42, text)),
  ];
  const framed = [bars('441088273051', 'CODE128', {left: 170, top: 460, width: 620, height: 170})];
  expect(shown(lines, {width: 1080, height: 2340}, framed)).toEqual([rows.slice(1, 4)]);
});

test('a line of chat that is only guessed to be the name stays out', () => {
  const rows = ['현관 번호 바꿨어', '쿠폰번호 441088273051', '유효기간 2027-03-15'];
  const lines = rows.map((text, row) => lineAt(90, 800 + 90 * row, 42, text));
  expect(shown(lines, {width: 1080, height: 2340})).toEqual([rows.slice(1)]);
});

test('a long screenshot is cut down to its card', () => {
  const {crop} = readAll(moved(tableCard(), 0, 5000), {barcodes, size: {width: 760, height: 8000}})
    .readings[0];
  expect(crop.top * 8000).toBeGreaterThan(5000);
  expect((crop.top + crop.height) * 8000).toBeLessThan(6600);
});

test.each([
  ['under it', moved(tableCard({number: '9261 2926 7153'}), 0, 1560)],
  ['beside it', moved(tableCard({number: '9261 2926 7153'}), 760, 0)],
  ['of the same pack', [lineAt(240, 950, 36, '9261 2926 7153')]],
])('a voucher comes without the code of another %s', (_, other) => {
  const crops = shown([...tableCard(), ...other], {width: 1520, height: 3120}, [
    ...barcodes,
    bars('926129267153'),
  ]);
  expect(crops.map(texts => texts.filter(text => /^\d{4} /.test(text))).sort()).toEqual([
    ['4410 8827 3051'],
    ['9261 2926 7153'],
  ]);
});

test("a pack's voucher has no crop while another's bars may be anywhere", () => {
  const lines = tableCard().filter(({text}) => text !== '4410 8827 3051');
  const pack = {barcodes: [...barcodes, bars('926129267153')], size: {width: 760, height: 1560}};
  expect(readAll(lines, pack).readings).toMatchObject([{crop: null}, {crop: null}]);
});
