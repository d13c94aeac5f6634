import {cheapest, misreadCost, words} from '../page/text';

// Only words so long that nothing else on a menu is one stroke away from them.
const MENU_WORDS =
  words(`아메리카노 에스프레소 프라푸치노 카푸치노 콜드브루 디카페인 아이스크림 티라미수
  샌드위치 크루아상 스트로베리 블루베리 치즈케이크 치즈스틱 감자튀김 양념치킨 페퍼로니 포테이토 바나나우유
  기프트카드 모바일상품권 모바일금액권 영화관람권`);

function respelledFrom(run: string): string {
  if (run.length < 4) return run;
  const word = cheapest(MENU_WORDS, one => {
    const cost =
      one[0] === run[0] || one[1] === run[1]
        ? misreadCost(one, run.slice(0, one.length))
        : Infinity;
    return cost <= 1 ? cost : Infinity;
  });
  const head = word ?? run[0]!;
  return head + respelledFrom(run.slice(head.length));
}

/** Puts right a common menu word that has one part of one syllable misread. */
export const respelled = (name: string) => name.replace(/[가-힣]+/g, respelledFrom);
