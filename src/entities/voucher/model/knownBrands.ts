/**
 * Places where vouchers are spent in Korea: commas between brands, bars between one brand's
 * spellings, its usual spelling first. Makers of goods that are sold elsewhere don't belong here.
 */
const CAFES = `
  스타벅스|Starbucks|Starbucks Coffee, 투썸플레이스|투썸|A Twosome Place|Twosome Place,
  이디야커피|이디야|Ediya Coffee|Ediya, 메가MGC커피|메가커피|메가엠지씨커피|Mega Coffee|Mega MGC Coffee,
  컴포즈커피|Compose Coffee, 빽다방|Paik's Coffee, 할리스|할리스커피|Hollys|Hollys Coffee,
  커피빈|The Coffee Bean|Coffee Bean, 폴바셋|Paul Bassett, 엔제리너스|Angel-in-us,
  파스쿠찌|Pascucci|Caffe Pascucci, 탐앤탐스|Tom N Toms, 카페베네|Caffe Bene, 공차|Gong Cha,
  더벤티|The Venti, 매머드커피|매머드익스프레스|Mammoth Coffee, 커피베이|Coffee Bay, 달콤커피|dal.komm,
  드롭탑|카페드롭탑|Droptop, 요거프레소|Yogerpresso, 쥬씨|Juicy, 스무디킹|Smoothie King, 아티제|Artisee,
  블루보틀|Blue Bottle, 테라로사|Terarosa, 감성커피, 하삼동커피, 텐퍼센트커피, 바나프레소|Banapresso,
  커피에반하다, 더리터|The Liter, 셀렉토커피, 토프레소, 만랩커피, 커피나무, 카페봄봄, 오설록|Osulloc,
  팔공티, 아마스빈|Amasvin, 잠바주스|Jamba Juice, 팀홀튼|Tim Hortons, 디저트39, 빈스빈스`;

const BAKERIES_AND_DESSERTS = `
  파리바게뜨|Paris Baguette, 뚜레쥬르|Tous les Jours, 파리크라상|Paris Croissant,
  배스킨라빈스|배스킨라빈스31|Baskin Robbins, 던킨|던킨도너츠|Dunkin|Dunkin Donuts,
  크리스피크림도넛|크리스피크림|Krispy Kreme, 설빙|Sulbing, 나뚜루|Natuur, 하겐다즈|Haagen-Dazs, 요아정,
  성심당, 노티드|Knotted, 와플대학, 앤티앤스|Auntie Anne's, 브레댄코, 신라명과, 빚은, 홍루이젠, 백미당,
  콜드스톤|Cold Stone, 고디바|Godiva, 명랑핫도그, 이삭토스트, 에그드랍|Egg Drop`;

const CHICKEN_AND_PIZZA = `
  교촌치킨|교촌|Kyochon, BHC|BHC치킨|BHC Chicken, BBQ|BBQ치킨|비비큐|BBQ Chicken, 굽네치킨|굽네|Goobne,
  네네치킨, 처갓집양념치킨|처갓집, 페리카나, 멕시카나|멕시카나치킨, 푸라닭|푸라닭치킨|Puradak, 노랑통닭,
  60계치킨|60계, 자담치킨, 호식이두마리치킨, 또래오래, 지코바|지코바치킨, 바른치킨, 깐부치킨, 부어치킨,
  또봉이통닭, 티바두마리치킨, 치킨플러스, 도미노피자|Domino's Pizza|Domino's, 피자헛|Pizza Hut,
  미스터피자|Mr. Pizza, 파파존스|파파존스피자|Papa John's, 피자알볼로, 피자스쿨, 피자마루, 반올림피자|반올림피자샵,
  청년피자, 7번가피자, 피자나라치킨공주, 고피자`;

const RESTAURANTS = `
  맥도날드|McDonald's, 버거킹|Burger King, 롯데리아|Lotteria, 맘스터치|Mom's Touch, KFC,
  써브웨이|서브웨이|Subway, 노브랜드버거|No Brand Burger, 쉐이크쉑|Shake Shack, 프랭크버거, 파파이스|Popeyes,
  퀴즈노스|Quiznos, 타코벨|Taco Bell, 샐러디|Salady, 아웃백|아웃백스테이크하우스|Outback|Outback Steakhouse,
  빕스|VIPS, 애슐리|애슐리퀸즈|Ashley, 매드포갈릭|Mad for Garlic, TGI프라이데이스|TGI Fridays, 본죽,
  본죽&비빔밥, 본도시락, 한솥|한솥도시락, 죽이야기, 죠스떡볶이, 신전떡볶이, 동대문엽기떡볶이|엽기떡볶이, 두끼,
  청년다방, 배떡, 스쿨푸드, 김가네, 바르다김선생, 원할머니보쌈|원할머니보쌈족발, 놀부부대찌개, 홍콩반점, 역전우동,
  새마을식당, 명륜진사갈비, 채선당, 쿠우쿠우, 배달의민족|배민|Baemin, 요기요|Yogiyo, 쿠팡이츠|Coupang Eats`;

const SHOPS = `
  GS25|지에스25, CU|씨유, 세븐일레븐|7-Eleven, 이마트24|emart24, 미니스톱|Ministop, 이마트|emart,
  홈플러스|Homeplus, 롯데마트|Lotte Mart, 하나로마트, GS더프레시|GS The Fresh, 트레이더스, 코스트코|Costco,
  신세계|Shinsegae, 신세계백화점, 롯데백화점, 현대백화점, 갤러리아백화점, AK플라자, 올리브영|Olive Young,
  다이소|Daiso, 이니스프리|Innisfree, 아리따움|Aritaum, 에뛰드|Etude, 미샤|Missha, 더페이스샵, 러쉬|Lush,
  록시땅|L'Occitane, 더바디샵|The Body Shop, 랄라블라|Lalavla, 시코르|Chicor, 무신사|Musinsa, 나이키|Nike,
  아디다스|Adidas, 유니클로|Uniqlo, ABC마트|ABC-Mart, 롯데하이마트|하이마트, 이케아|IKEA, 아트박스|Artbox,
  카카오프렌즈|Kakao Friends, 정관장, 마켓컬리|컬리|Kurly, 교보문고, 영풍문고, 예스24|YES24, 알라딘`;

const LEISURE_AND_SERVICES = `
  CGV, 롯데시네마|Lotte Cinema, 메가박스|Megabox, 에버랜드|Everland, 롯데월드|Lotte World, 컬쳐랜드|Cultureland,
  해피머니|Happy Money, 북앤라이프, 구글플레이|Google Play, 넷플릭스|Netflix, 티빙|TVING, 왓챠|Watcha,
  지니뮤직, 밀리의서재, 리디북스, 네이버페이|Naver Pay, GS칼텍스|GS Caltex, SK에너지|SK주유소, S-OIL|에쓰오일,
  HD현대오일뱅크|현대오일뱅크`;

export const KNOWN_BRANDS: readonly (readonly string[])[] = [
  CAFES,
  BAKERIES_AND_DESSERTS,
  CHICKEN_AND_PIZZA,
  RESTAURANTS,
  SHOPS,
  LEISURE_AND_SERVICES,
]
  .flatMap(list => list.split(','))
  .map(brand => brand.trim().split('|'));

/** What people say and type, by usual spelling. No voucher prints these, so they aren't read. */
export const NICKNAMES: Record<string, string[]> = {
  스타벅스: ['스벅', '별다방'],
  메가MGC커피: ['메가', '메커'],
  컴포즈커피: ['컴포즈'],
  커피빈: ['콩다방'],
  엔제리너스: ['엔젤리너스'],
  파스쿠찌: ['파스쿠치'],
  탐앤탐스: ['탐탐'],
  매머드커피: ['매머드'],
  파리바게뜨: ['파바', '빠바', '파리바게트'],
  뚜레쥬르: ['뚜쥬', '뚜레주르'],
  배스킨라빈스: ['배라', '베라', '배스킨', '베스킨', '베스킨라빈스'],
  던킨: ['던킨도넛'],
  크리스피크림도넛: ['크리스피'],
  BHC: ['비에이치씨'],
  도미노피자: ['도미노'],
  미스터피자: ['미피'],
  피자나라치킨공주: ['피나치공'],
  맥도날드: ['맥날', '맥도널드'],
  버거킹: ['버킹'],
  롯데리아: ['롯리'],
  맘스터치: ['맘터'],
  KFC: ['케이에프씨'],
  쉐이크쉑: ['쉑쉑', '쉑쉑버거'],
  동대문엽기떡볶이: ['엽떡'],
  신전떡볶이: ['신전'],
  세븐일레븐: ['세븐'],
  홈플러스: ['홈플'],
  신세계백화점: ['신백'],
  롯데백화점: ['롯백'],
  현대백화점: ['현백'],
  올리브영: ['올영'],
  교보문고: ['교보'],
  CGV: ['씨지브이', '씨지비'],
  롯데시네마: ['롯시'],
  메가박스: ['메박'],
  컬쳐랜드: ['컬처랜드', '문상'],
};
