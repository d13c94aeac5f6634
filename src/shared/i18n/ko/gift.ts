import type {gift as en} from '../en/gift';

export const gift: typeof en = {
  gift: {
    title: '선물하기',
    template: '문구',
    templateNames: {basic: '기본', birthday: '생일', jobChange: '이직', thanks: '감사'},
    templates: {
      basic: '이거 보니까 네 생각나서 보내. 기분 좋게 써!',
      birthday: '생일 축하해! 태어나 줘서 고마워. 오늘은 맛있는 거 먹고 제일 행복하게 보내.',
      jobChange: '이직 축하해! 그동안 고생 많았어. 새 회사에서도 분명 잘할 거야.',
      thanks: '덕분에 큰 힘이 됐어. 정말 고마워! 작지만 내 마음이야.',
    },
    message: '메시지',
    messageHint: '하고 싶은 말을 적어요. 비워 둬도 돼요',
    tooMany: count => `${count}자를 줄여 주세요`,
    replaced: '쓰던 글을 바꿨어요.',
    sentBefore: '전에 보낸 메시지',
    preview: '이렇게 전해져요',
    number: code => `쿠폰 번호 ${code}`,
    validUntil: date => `유효기간 ${date}까지`,
    channels: {sms: '문자', kakaoTalk: '카카오톡'},
    willCopy: '카카오톡에는 사진만 갈 수도 있어서 글도 함께 복사해 둬요.',
    notOpened: cause => `보내지 못했어요. ${cause}`,
    warningTitle: '그래도 보낼까요?',
    warnings: {
      used: '이미 쓴 쿠폰이라 사용하지 못할 수 있어요.',
      gifted: '이미 선물로 보낸 쿠폰이에요.',
      refunded: '환불받은 쿠폰이라 쓸 수 없어요.',
      expired: '만료된 쿠폰이라 사용하지 못할 수 있어요.',
    },
    sendAnyway: '보내기',
    question: '선물을 보냈나요?',
    questionHint: name => `보냈다면 "${name}" 쿠폰을 사용 완료로 옮겨요.`,
    yes: '네',
    no: '아니요',
  },
};
