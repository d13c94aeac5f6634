/**
 * The Korean model knows only about 1,100 syllables, chosen from running text. For those that menus
 * need and it lacks or shuns, it gives a neighbour, which the letters around it betray.
 */
const SLIPS: [RegExp, string][] = [
  [/[팔팝팡팜](?=빵|죽|빙수|앙금)|(?<=[단통])[팔팝]/g, '팥'],
  [/(?<=(?<!맥)도|코코|헤이즐|피)[넷닛넌넣넘널]/g, '넛'],
  [/[펠펫펜펙템텝](?=시(?:콜라|제로| |\d|$))/g, '펩'],
  [/[짱짤잠짜][뿔뽑봉뿐뽀]/g, '짬뽕'],
  [/[숫숲숨술](?=불)/g, '숯'],
  [/(?<=감)[굴균](?= |주스|에이드|$)/g, '귤'],
  [/[쪽졸쫓](?=면|깃)/g, '쫄'],
  [/[풍폼풀폰](?=듀|당)/g, '퐁'],
  [/(?<=모)[둥둘둔]/g, '둠'],
  [/(?<=레)[글굴균](?=러)/g, '귤'],
  [/[참찬찰](?=쌀)/g, '찹'],
  [/[과카](?=트로)/g, '콰'],
  [/빚(?![은어는])/g, '빛'],
  [/(?<=[가-힣] ?\()5(?=\))/g, 'S'],
  // The litre sign is one upright stroke to either model.
  [/(?<=[가-힣)] ?1[.,]2?5)[01lI|ㄴ]/g, 'L'],
  [/(?<=\d ?m)[1I|\]]/g, 'l'],
];

export const mended = (text: string) =>
  SLIPS.reduce((better, [slip, right]) => better.replace(slip, right), text);
