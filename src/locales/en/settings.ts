export const settings = {
  title: 'Me',
  account: 'Account',
  homeCurrency: 'Home currency',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your ledgers are removed from this phone and stay in your account.',
  signOutUnsent_one: '{{count}} change has not been sent yet and will be lost.',
  signOutUnsent_other: '{{count}} changes have not been sent yet and will be lost.',
} as const;
