import type {settings as en} from '../en/settings';

export const settings: typeof en = {
  settings: {
    reminders: '알림',
    theme: '테마',
    themes: {system: '시스템', light: '라이트', dark: '다크'},
    systemIs: {
      light: '휴대폰 설정을 따라요. 지금은 라이트예요.',
      dark: '휴대폰 설정을 따라요. 지금은 다크예요.',
    },
    data: '데이터',
    about: '앱 정보',
    version: '버전',
    privacy:
      '쿠폰, 사진, 메시지는 이 휴대폰에만 저장돼요. 계정도 서버도 없고, 앱을 지우면 함께 지워져요.',
    credits:
      '아이콘: Streamline의 Streamline Pixel(CC BY 4.0). 글꼴: Lee Minseo의 갈무리, NHN의 나눔고딕코딩(SIL OFL 1.1).',
  },
  erase: {
    title: '모든 데이터 삭제',
    hint: '쿠폰, 사진, 알림, 메시지와 설정까지 모두 지워지고 되돌릴 수 없어요.',
    word: '삭제',
    typeWord: word => `계속하려면 "${word}"라고 입력해 주세요`,
    done: '모든 데이터를 삭제했어요',
    failed: cause => `일부 데이터가 남아 있어요. ${cause}`,
  },
};
