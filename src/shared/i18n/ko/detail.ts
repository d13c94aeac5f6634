import type {detail as en} from '../en/detail';

export const detail: typeof en = {
  detail: {
    title: '쿠폰',
    until: date => `${date}까지`,
    barcode: '바코드',
    noBarcode: '바코드가 없어요. 수정에서 넣을 수 있어요.',
    reminders: '알림',
    remindersAt: (offsets, time) => `${offsets} ${time}에 알려 드려요`,
    noReminders: '이 쿠폰에 남은 알림이 없어요.',
    photo: '사진',
    giftMessage: '보낸 메시지',
    edit: '수정',
    zoomIn: '확대',
    zoomOut: '축소',
    deleteTitle: '이 쿠폰을 삭제할까요?',
    deleteHint: '사진과 알림도 함께 지워져요.',
    deletedToast: '쿠폰을 삭제했어요',
    notDeleted: cause => `삭제하지 못했어요. ${cause}`,
  },
  usage: {
    markUsed: '다 썼어요',
    undoUsed: '사용 취소',
    movedTo: tab => `${tab} 탭으로 옮겼어요`,
    mayExtend: '발행처에서 연장이나 환불을 받을 수도 있어요.',
    newDate: '새 날짜 입력',
  },
};
