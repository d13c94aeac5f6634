import {counted} from './counted';

export const lists = {
  home: {
    unusedCount: (count: number) => ({
      figure: `${count}`,
      caption: `unused ${count === 1 ? 'voucher' : 'vouchers'}`,
    }),
    brands: 'Brands',
    allBrands: 'All',
    expiringSoon: 'Expiring soon',
    nothingSoon: 'Nothing expires in the next 7 days.',
    later: 'Later',
    seeAll: 'See all vouchers',
    emptyTitle: 'No vouchers yet',
    emptyHint: "Add a screenshot and we'll remind you before it expires.",
    addFirst: 'Add your first voucher',
  },
  list: {
    count: (count: number) => counted(count, 'voucher'),
    search: 'Search',
    searchHint: 'Name, brand or number',
    clearSearch: 'Clear',
    sort: {expiry: 'By expiry', brand: 'By brand'},
    sortHint: 'Changes the order',
    noBrand: 'No brand',
    select: 'Select',
    selectAll: 'Select all',
    selectNone: 'Select none',
    stopSelecting: 'Stop selecting',
    selected: (count: number) => `${count} selected`,
    noResults: 'No results',
    noResultsHint: 'Try part of the name, brand or number.',
    matchesElsewhere: (tab: string, count: number) => `Show ${count} in ${tab}`,
    empty: {
      unused: {title: 'Nothing to use', hint: 'Tap + to add a voucher from a photo.'},
      used: {title: 'Nothing used yet', hint: "Swipe a voucher to the left once you've spent it."},
      expired: {title: 'Nothing expired', hint: 'Vouchers move here after their last day.'},
    },
  },
  calendar: {
    today: 'Today',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    expiring: (count: number) =>
      `${counted(count, 'voucher')} ${count === 1 ? 'expires' : 'expire'}`,
    nothing: 'Nothing expires this day',
    wholeMonth: 'The whole month',
    nothingInMonth: 'Nothing expires this month',
    next: 'Coming up',
  },
};
