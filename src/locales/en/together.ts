export const together = {
  names: '{{me}} and {{partner}}',
  tiles: {
    shopping: '{{count}} to buy',
    todo: '{{count}} to do',
    wishlist_one: '{{count}} wish',
    wishlist_other: '{{count}} wishes',
  },
  emptyTiles: { shopping: 'All stocked', todo: 'All done', wishlist: 'Make a wish' },
  lately: 'Lately',
  allActivity: 'All activity',
  unread: '{{count}} new',
  manyUnread: '{{count}}+ new',
  trips: 'Trips',
  tripsHint: 'Split travel costs with anyone',
} as const;
