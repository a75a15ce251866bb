export const shortcuts = {
  title: 'Shortcuts',
  about:
    'Opening this link logs an expense at once, even offline. A notification confirms it and offers Undo.',
  yourLink: 'Your link',
  amountHint: 'With no amount, the link opens a new entry.',
  copy: 'Copy link',
  copied: 'Copied',
  howTo: 'Put it one tap away',
  steps: {
    ios: [
      'In the Shortcuts app, make a shortcut with the Open URLs action and paste the link.',
      'Run it from your Home Screen, the Action button, Back Tap or Siri.',
      'To log card payments, start it from a Wallet automation. Pass the amount and the merchant through URL Encode, and put them after amount= and payee=.',
    ],
    android: [
      'In a shortcut or automation app, add an action that opens a link, and paste this one.',
      'Put it on your home screen, or start it from an NFC tag or a routine.',
      'To log a different amount each time, have that app put it after amount= in the link.',
    ],
  },
  quickActions: 'You can also touch and hold the Twopurse icon to add an entry or scan a receipt.',
  added: 'Expense added to {{ledger}}',
  masked: 'Open Twopurse to see it.',
  undone: 'Entry deleted',
  problems: {
    amount: 'Nothing is logged yet: the link’s amount, “{{text}}”, can’t be used.',
    noAmount: 'Nothing is logged yet: the link’s amount is empty.',
    currency: 'Nothing is logged yet: “{{text}}” isn’t a currency. Choose one below.',
    ledger: 'Nothing is logged yet: “{{text}}” doesn’t name one of your ledgers. Choose one above.',
    tooLong: 'Nothing is logged yet: the link’s text was too long, and has been shortened.',
  },
} as const;
