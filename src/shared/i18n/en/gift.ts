import {counted} from './counted';

export const gift = {
  gift: {
    title: 'Send as gift',
    template: 'Template',
    templateNames: {
      basic: 'Basic',
      birthday: 'Birthday',
      jobChange: 'Job change',
      thanks: 'Thanks',
    },
    templates: {
      basic: 'Saw this and thought of you. Go treat yourself!',
      birthday: "Happy birthday! This one's on me. Hope your day is as great as you are.",
      jobChange:
        "Congrats on the new job! They're lucky to have you. Here's a little fuel for week one.",
      thanks: "Thank you, really. I owe you more than this, but it's a start!",
    },
    message: 'Message',
    messageHint: 'Write something, or leave it empty',
    tooMany: (count: number) => `${counted(count, 'character')} too many`,
    replaced: 'Your words were replaced.',
    sentBefore: 'Sent before',
    preview: 'What they get',
    number: (code: string) => `No. ${code}`,
    validUntil: (date: string) => `Valid until ${date}`,
    channels: {sms: 'Text message', kakaoTalk: 'KakaoTalk'},
    willCopy: 'For KakaoTalk the text is copied too, in case only the photo arrives.',
    notOpened: (cause: string) => `Nothing was sent. ${cause}`,
    warningTitle: 'Send it anyway?',
    warnings: {
      used: 'This voucher is marked used, so it may not work.',
      gifted: 'You already sent this voucher as a gift.',
      refunded: 'This voucher was refunded, so it no longer works.',
      expired: 'This voucher has expired, so it may not work.',
    },
    sendAnyway: 'Send anyway',
    question: 'Did you send it?',
    questionHint: (name: string) => `Yes moves "${name}" to Used.`,
    yes: 'Yes',
    no: 'No',
  },
};
