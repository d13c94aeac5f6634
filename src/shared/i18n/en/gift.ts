import {counted} from './counted';

const templates = {
  basic: 'Saw this and thought of you. Go treat yourself!',
  birthday: "Happy birthday! This one's on me. Hope your day is as great as you are.",
  jobChange:
    "Congrats on the new job! They're lucky to have you. Here's a little fuel for week one.",
  thanks: "Thank you, really. I owe you more than this, but it's a start!",
};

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
    templates,
    /** For a language that speaks differently to a parent or a boss. */
    polite: null as {label: string; templates: typeof templates} | null,
    message: 'Message',
    messageHint: 'Write something, or leave it empty',
    tooMany: (count: number) => `${counted(count, 'character')} too many`,
    replaced: 'Your words were replaced.',
    sentBefore: 'Sent before',
    preview: 'What they get',
    number: (code: string) => `No. ${code}`,
    validUntil: (date: string) => `Valid until ${date}`,
    channels: {sms: 'Text message', kakaoTalk: 'KakaoTalk'},
    includePhoto: 'Include photo',
    cropping: 'Cutting the voucher out…',
    photoNotes: {
      needed: 'The photo stays, since it is what the shop scans.',
      outdated: 'The date or number was changed, so the photo may show the old one.',
      uncut: "The voucher couldn't be cut out, so all of the photo would go.",
    },
    preparing: 'Getting the card ready…',
    opening: {sms: 'Opening your messages…', kakaoTalk: 'Opening KakaoTalk…'},
    withoutCard: 'Send it without the card?',
    cardRefused: (cause: string) => `The card image couldn't be attached. ${cause}`,
    textStillGoes: 'Your words, the number and the date can still go as text, with no barcode.',
    sendText: 'Send text',
    notOpened: (cause: string) => `Nothing was sent. ${cause}`,
    warningTitle: 'Send it anyway?',
    warnings: {
      used: 'This voucher is marked used, so it may not work.',
      gifted: 'You already sent this voucher as a gift.',
      refunded: 'This voucher was refunded, so it no longer works.',
      expired: 'This voucher has expired, so it may not work.',
      pin: 'The memo holds a PIN, and the memo is never sent. If they need it, add it to your message.',
      wholePhoto: 'All of the photo goes on the card, with any names or chat in it.',
      noCode: 'This voucher has no number or photo, so a shop has nothing to scan.',
    },
    sendAnyway: 'Send anyway',
    question: 'Did you send it?',
    questionHint: (name: string) => `Yes moves "${name}" to Used.`,
    yes: 'Yes',
    no: 'No',
  },
};
