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
    polite: {
      label: '존댓말',
      templates: {
        basic: '생각나서 작은 선물 하나 보내 드려요. 편하실 때 기분 좋게 쓰세요.',
        birthday: '생신 진심으로 축하드려요! 늘 건강하시고, 오늘 하루 누구보다 행복하게 보내세요.',
        jobChange:
          '이직 축하드립니다! 그동안 정말 고생 많으셨어요. 새로운 곳에서도 좋은 일만 가득하시길 바랍니다.',
        thanks:
          '늘 마음 써 주셔서 감사합니다. 덕분에 큰 힘이 됐어요. 작지만 제 마음이니 받아 주세요.',
      },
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
    includePhoto: '사진 넣기',
    cropping: '쿠폰만 오려 내고 있어요…',
    photoNotes: {
      needed: '매장에서 사진을 보여 줘야 해서 사진도 함께 가요.',
      outdated: '유효기간이나 번호가 바뀌어서 사진과 다를 수 있어요.',
      uncut: '쿠폰만 오려 내지 못해서, 넣으면 사진 전체가 가요.',
    },
    preparing: '카드를 만들고 있어요…',
    opening: {sms: '문자 앱을 열고 있어요…', kakaoTalk: '카카오톡을 열고 있어요…'},
    withoutCard: '카드 없이 보낼까요?',
    cardRefused: cause => `카드 이미지를 첨부하지 못했어요. ${cause}`,
    textStillGoes: '바코드는 빠지지만 메시지와 쿠폰 번호, 유효기간은 글로 보낼 수 있어요.',
    sendText: '글만 보내기',
    notOpened: cause => `보내지 못했어요. ${cause}`,
    warningTitle: '그래도 보낼까요?',
    warnings: {
      used: '이미 쓴 쿠폰이라 사용하지 못할 수 있어요.',
      gifted: '이미 선물로 보낸 쿠폰이에요.',
      refunded: '환불받은 쿠폰이라 쓸 수 없어요.',
      expired: '만료된 쿠폰이라 사용하지 못할 수 있어요.',
      pin: '메모에 적힌 PIN 번호는 함께 가지 않아요. 받는 분께 필요하면 메시지에 적어 주세요.',
      wholePhoto: '사진 전체가 카드에 담겨요. 이름이나 대화가 찍혀 있다면 함께 가요.',
      noCode: '번호도 사진도 없는 쿠폰이라 매장에서 보여 줄 바코드가 없어요.',
    },
    sendAnyway: '보내기',
    question: '선물을 보냈나요?',
    questionHint: name => `보냈다면 "${name}" 쿠폰을 사용 완료로 옮겨요.`,
    yes: '네',
    no: '아니요',
  },
};
