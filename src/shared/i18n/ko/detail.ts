import {groupThousands} from '../../lib';
import type {detail as en} from '../en/detail';

export const detail: typeof en = {
  voucher: {
    status: {
      unused: '미사용',
      used: '사용 완료',
      expired: '만료',
      gifted: '선물 완료',
      refunded: '환불 완료',
    },
    usedOn: {
      used: date => `${date} 사용`,
      gifted: date => `${date} 선물`,
      refunded: date => `${date} 환불`,
    },
    expiredAgo: days => (days === 1 ? '어제 만료' : `${days}일 전 만료`),
    won: won => `${groupThousands(won)}원`,
    left: won => `${groupThousands(won)}원 남음`,
    amountProblems: {
      missing: '금액을 입력해 주세요',
      unreadable: '22,700처럼 입력해 주세요',
      ambiguous: '얼마인지 분명하지 않아요. 22,700처럼 입력해 주세요',
      zero: '0원보다 큰 금액을 입력해 주세요',
      tooLarge: '1,000만 원까지 입력할 수 있어요',
    },
    photo: '쿠폰 사진',
    viewPhoto: '사진 크게 보기',
    photoMissing: '사진 파일을 찾을 수 없어요',
    deleted: '삭제된 쿠폰이에요',
  },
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
    deleteTitle: count => `${count === 1 ? '이 쿠폰' : `쿠폰 ${count}장`}을 삭제할까요?`,
    deleteHint: () => '앱에 저장한 사진과 알림도 함께 지워져요. 앨범의 원본 사진은 그대로 남아요.',
    deletedToast: count => `${count === 1 ? '쿠폰' : `쿠폰 ${count}장`}을 삭제했어요`,
    notDeleted: cause => `삭제하지 못했어요. ${cause}`,
  },
  usage: {
    markUsed: '다 썼어요',
    undoUsed: '되돌리기',
    movedTo: tab => `${tab} 탭으로 옮겼어요`,
    extendedTo: date => `${date}까지 연장했어요`,
    mayExtend: '발행처에서 연장이나 환불을 받을 수도 있어요.',
    newDate: '새 날짜 입력',
  },
};
