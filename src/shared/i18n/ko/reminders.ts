import type {reminders as en} from '../en/reminders';

export const reminders: typeof en = {
  reminders: {
    channel: '만료 전 알림',
    silentChannel: '만료된 쿠폰',
    daysLeft: days => {
      if (days < 0) return '만료됐어요';
      return ['오늘까지예요', '내일까지예요'][days] ?? `${days}일 남았어요`;
    },
    expiresOn: date => `${date}까지예요`,
    andMore: count => `확인할 쿠폰이 ${count}장 더 있어요`,
    summary: (count, date) => `${date}까지 쿠폰 ${count}장이 만료돼요`,
    openApp: '알림을 계속 받으려면 앱을 열어 주세요',
    stillToCome: (offsets, time) => {
      const days = offsets.map(offset => ['당일', '하루 전'][offset] ?? `${offset}일 전`);
      return `만료 ${days.join(', ')} ${time}에 알려 드려요`;
    },
    noneLeft: '이 쿠폰에 남은 알림이 없어요.',
    off: '알림이 꺼져 있어요',
    offHint: '알림을 허용하면 만료 전에 알려 드려요.',
    failingHint: '휴대폰에 알림을 예약하지 못하고 있어요. 계속되면 휴대폰을 다시 켜 주세요.',
    hibernation: '알림이 멈추지 않게 해 주세요',
    hibernationHint:
      '몇 달 동안 앱을 열지 않으면 Android가 알림을 멈춰요. "사용하지 않을 때 앱 활동 일시중지"를 꺼 주세요.',
    allow: '허용',
    notNow: '나중에',
    askTitle: '알림을 보내도 될까요?',
    askHint: '쿠폰이 만료되기 전에 알려 드리는 데에만 써요.',
  },
  reminderSettings: {
    daysBefore: days => `${days}일 전`,
    expiryDay: '만료 당일',
    time: '알림 시각',
    hour: '시',
    minute: '분',
    period: '오전 또는 오후',
    periods: {am: '오전', pm: '오후'},
    timeOfDay: (time, period) => `${period} ${time}`,
    permission: '알림 권한',
    permissionStatus: {granted: '허용됨', denied: '거부됨', undetermined: '설정 안 함'},
  },
  dueVouchers: {
    title: '확인할 쿠폰',
    count: count => `쿠폰 ${count}장`,
    emptyTitle: '다 확인했어요',
    emptyHint: '이 알림의 쿠폰은 모두 사용했거나 연장, 삭제했어요.',
  },
  alerts: {
    title: '알림',
    unread: '읽지 않음',
    unreadCount: count => `읽지 않은 알림 ${count}개`,
    markAllRead: '모두 읽음',
    emptyTitle: '알림이 없어요',
    emptyHint: '만료가 다가오면 여기에 모아서 보여 드려요.',
  },
};
