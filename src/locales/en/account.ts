export const account = {
  methods: {
    title: 'Sign-in methods',
    hint: 'Each of these opens this same account, on any phone.',
    email: 'E-mail code',
    noEmail: 'Add an address to sign in without Apple',
    apple: 'Apple',
    connected: 'Connected',
    notConnected: 'Not connected',
    connect: 'Connect',
    disconnect: 'Disconnect',
    disconnectTitle: 'Disconnect Apple?',
    disconnectMessage: 'You will sign in with a code sent to {{email}}.',
    emailTitle: 'Which address should sign you in?',
    emailHint: 'Your other phones will ask you to sign in again.',
    emailSaved: 'You now sign in with {{email}}',
  },
  download: {
    title: 'Download my data',
    hint: 'Free, as one JSON file, gift vault included',
    busy: 'Gathering your data…',
    about:
      'Your data from Twopurse, by space and collection. Amounts count a currency’s minor units, so 1250 in USD is 12.50, and in entries money leaving is negative.',
  },
  deletion: {
    title: 'Delete account',
    question: 'Delete your account for good?',
    hint: 'This can’t be undone.',
    goes: 'What is deleted',
    goesHint:
      'Your sign-in, name, private ledgers, goals, net worth and gift vault, and every word you wrote in a household or on a trip.',
    stays: 'What others keep',
    staysHint:
      'The amounts and dates of what you shared, with no name or text, so that their balances stay right.',
    unlinks: 'It unlinks you and {{name}}',
    unlinksHint: 'The household becomes read-only, so settle up first.',
    subscription: 'Your subscription continues until you cancel it with the store.',
    manage: 'Manage',
    action: 'Delete my account',
    confirmTitle: 'Delete everything?',
    confirmMessage: 'Nobody can bring your account back, not even us.',
    working: 'Deleting. A long history can take a few minutes.',
    confirm: 'Delete for good',
    done: 'Your account is deleted',
    finishing: 'Your account is closed. Its last records go within a few hours.',
  },
} as const;

export const accountRefusals = {
  noPasscode: 'Set a passcode in your phone’s settings first.',
};
