import type {lists as en} from '../en/lists';

export const lists: typeof en = {
  home: {
    unusedCount: count => ({figure: `${count}장`, caption: '남았어요'}),
    brands: '브랜드별 보기',
    allBrands: '전체',
    expiringSoon: '곧 만료돼요',
    nothingSoon: '7일 안에 만료되는 쿠폰이 없어요.',
    later: '아직 여유 있어요',
    seeAll: '쿠폰 모두 보기',
    emptyTitle: '아직 쿠폰이 없어요',
    emptyHint: '기프티콘 캡처 한 장만 넣어 두면 만료 전에 알려 드려요.',
    addFirst: '첫 쿠폰 등록하기',
  },
  list: {
    count: count => `쿠폰 ${count}장`,
    search: '검색',
    searchHint: '상품명, 브랜드, 번호',
    clearSearch: '지우기',
    sort: {expiry: '만료일순', brand: '브랜드순'},
    sortHint: '정렬 순서를 바꿔요',
    noResults: '검색 결과가 없어요',
    noResultsHint: '상품명, 브랜드, 번호의 일부만 입력해 보세요.',
    matchesElsewhere: (tab, count) => `${tab} 탭에서 ${count}장 보기`,
    empty: {
      unused: {title: '쓸 쿠폰이 없어요', hint: '+ 버튼을 눌러 사진으로 등록해 보세요.'},
      used: {title: '쓴 쿠폰이 없어요', hint: '다 쓴 쿠폰은 왼쪽으로 밀어 주세요.'},
      expired: {title: '놓친 쿠폰이 없어요', hint: '유효기간이 지난 쿠폰은 여기로 옮겨져요.'},
    },
  },
  calendar: {
    today: '오늘',
    previousMonth: '이전 달',
    nextMonth: '다음 달',
    expiring: count => `쿠폰 ${count}장 만료`,
    nothing: '이날 만료되는 쿠폰이 없어요',
    next: '다가오는 만료',
  },
};
