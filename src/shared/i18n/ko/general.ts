import type {general as en} from '../en/general';

export const general: typeof en = {
  appName: '다써',
  dateFormats: {
    short: 'M월 D일',
    long: 'M월 D일',
    withYear: 'YYYY년 M월 D일',
    full: 'YYYY년 M월 D일(ddd)',
    heading: 'M월 D일 dddd',
    spoken: 'YYYY년 M월 D일',
    month: 'YYYY년 M월',
  },
  common: {
    back: '뒤로',
    cancel: '취소',
    close: '닫기',
    delete: '삭제',
    ok: '확인',
    openSettings: '설정 열기',
    retry: '다시 시도',
    save: '저장',
    undo: '되돌리기',
    notSaved: cause => `저장하지 못했어요. ${cause}`,
    cause: ({storageFull, detail}) =>
      storageFull
        ? '휴대폰 저장 공간이 가득 찼어요. 공간을 비운 뒤 다시 해 주세요.'
        : `오류 내용: ${detail}`,
  },
  tabs: {Home: '홈', Vouchers: '쿠폰', Calendar: '달력', Settings: '설정'},
  storage: {
    failedTitle: '쿠폰을 열 수 없어요',
    untouched: '바뀌거나 지워진 것은 없어요.',
    damaged: '저장된 데이터와 직전 사본이 모두 손상됐어요.',
    newer: '더 새로운 버전에서 저장한 데이터예요. 앱을 업데이트해 주세요.',
    continueWithout: '빼고 계속하기',
    continueHint: '손상된 데이터는 지우지 않고 따로 보관한 뒤, 나머지로 앱을 열어요.',
    continue: '계속',
    repairedTitle: '일부 데이터가 손상됐어요',
    restored: '직전 사본으로 되돌렸어요. 마지막으로 바꾼 내용은 빠졌을 수 있어요.',
    reset: '설정, 알림, 메시지 중 일부가 사라졌어요. 쿠폰은 모두 그대로 있어요.',
    rejected: count => `읽을 수 없는 기록 ${count}개는 따로 보관했어요. 나머지는 그대로예요.`,
  },
  crash: {title: '문제가 생겼어요', hint: '쿠폰은 그대로 있어요.'},
};
