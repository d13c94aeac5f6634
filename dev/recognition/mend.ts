/**
 * The Korean model knows only about 1,100 syllables, chosen from running text. For those that menus
 * need and it lacks or shuns, it gives a neighbour. Only a slip that spells no word is listed.
 */
const SLIPS: [RegExp, string][] = [
  [/[팔팝팜](?=빵|죽|빙수|앙금)/g, '팥'],
  [/(?<=도|코코|헤이즐)[넷닛넌](?![가-힣])|(?<=코코|헤이즐)[넷닛넌넣넘널]/g, '넛'],
  [/[펠펫펜펙템텝](?=시 ?(?:콜라|제로|1[.,]))/g, '펩'],
  [/[짱짤짜][뿔뿐]/g, '짬뽕'],
  [/숫(?=불)/g, '숯'],
  [/(?<=감)[굴균](?= |주스|에이드|$)/g, '귤'],
  [/쫓(?=면|깃)/g, '쫄'],
  [/(?<=레)[글굴균](?=러)/g, '귤'],
  // The litre sign is one upright stroke to either model.
  [/(?<=[가-힣)] ?1[.,]2?5)[lI|ㄴ]|(?<=(?:콜라|사이다|펩시|제로) ?1\.2?5)[01](?![\dL원])/g, 'L'],
  [/(?<=\d ?m)[1I|](?!\d)|(?<=^[^[]*\d ?m)\]/g, 'l'],
];

export const mended = (text: string) =>
  SLIPS.reduce((better, [slip, right]) => better.replace(slip, right), text);
