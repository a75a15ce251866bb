export const settings = {
  title: 'Me',
  rename: 'Change your name',
  plus: 'Plus',
  groups: {
    money: 'Your money',
    entry: 'Faster entry',
    privacy: 'Privacy',
    data: 'Your data',
    account: 'Account',
    about: 'About',
  },
  homeCurrency: 'Home currency',
  homeCurrencyHint: 'For net worth, and for new ledgers, goals and trips',
  importCsv: 'Import CSV',
  exportCsv: 'Export CSV',
  version: 'Twopurse {{version}}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your ledgers are removed from this phone and stay in your account. Receipt photos are kept only here, so they are lost.',
  signOutUnsent_one: '{{count}} change has not been sent yet and will be lost.',
  signOutUnsent_other: '{{count}} changes have not been sent yet and will be lost.',
} as const;
