export const sync = {
  offline: 'Offline',
  offlineWaiting_one: 'Offline · {{count}} change waiting',
  offlineWaiting_other: 'Offline · {{count}} changes waiting',
  refused_one: '{{count}} change needs you',
  refused_other: '{{count}} changes need you',
  notHereTitle: 'Not on this phone yet',
  notHereHint: 'It will load as soon as you are back online.',
  title: 'Unsent changes',
  emptyTitle: 'Nothing needs you',
  emptyHint: 'Changes made offline are sent by themselves once you are connected.',
  change: 'A change from {{day}}',
  deletion: 'A deletion from {{day}}',
  saveToPersonal: 'Save to Personal',
  retryAll: 'Try all {{count}} again',
  discardAll: 'Discard all {{count}}',
  discardTitle_one: 'Discard this change?',
  discardTitle_other: 'Discard {{count}} changes?',
  discardMessage: 'This phone holds the only copy.',
  storage: {
    full: {
      title: 'Phone storage is full',
      message: 'Twopurse can’t keep new changes on this phone until you free some space.',
    },
    damaged: {
      title: 'Some changes are unreadable',
      message:
        'Some unsent changes were damaged in this phone’s storage. Check your latest entries and add any that are missing.',
    },
  },
} as const;
