import {groupThousands} from '../../lib';

export const detail = {
  voucher: {
    status: {
      unused: 'Unused',
      used: 'Used',
      expired: 'Expired',
      gifted: 'Gifted',
      refunded: 'Refunded',
    },
    usedOn: {
      used: (date: string) => `Used ${date}`,
      gifted: (date: string) => `Gifted ${date}`,
      refunded: (date: string) => `Refunded ${date}`,
    },
    expiredAgo: (days: number) => `Expired ${days === 1 ? 'yesterday' : `${days} days ago`}`,
    won: (won: number) => `₩${groupThousands(won)}`,
    left: (won: number) => `₩${groupThousands(won)} left`,
    amountProblems: {
      missing: 'Enter an amount',
      unreadable: 'Type the amount like 22,700',
      ambiguous: 'This could be more than one amount. Type it like 22,700',
      zero: 'The amount must be more than 0',
      tooLarge: 'The amount can be at most ₩10,000,000',
    },
    photo: 'Voucher photo',
    viewPhoto: 'View photo',
    photoMissing: 'The photo file is missing',
    deleted: 'This voucher was deleted',
  },
  detail: {
    title: 'Voucher',
    until: (date: string) => `until ${date}`,
    barcode: 'Barcode',
    noBarcode: 'No barcode. Add one with Edit.',
    reminders: 'Reminders',
    remindersAt: (offsets: string, time: string) => `${offsets} at ${time}`,
    noReminders: 'No reminders left for this voucher.',
    photo: 'Photo',
    giftMessage: 'Your message',
    edit: 'Edit',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    deleteTitle: (count: number) => `Delete ${count === 1 ? 'this voucher' : `${count} vouchers`}?`,
    deleteHint: (count: number): string =>
      count === 1
        ? 'Its photo and reminders go too. The original in your album stays.'
        : 'Their photos and reminders go too. The originals in your album stay.',
    deletedToast: (count: number) => `${count === 1 ? 'Voucher' : `${count} vouchers`} deleted`,
    notDeleted: (cause: string) => `Not deleted. ${cause}`,
  },
  usage: {
    markUsed: 'Mark used',
    undoUsed: 'Undo used',
    movedTo: (tab: string) => `Moved to ${tab}`,
    extendedTo: (date: string) => `Extended to ${date}`,
    mayExtend: 'The issuer may extend or refund it.',
    newDate: 'Set new date',
  },
};
