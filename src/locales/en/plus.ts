export const plus = {
  name: 'Twopurse Plus',
  active: 'You have Plus',
  headline: 'More room for the two of you',
  status: {
    free: 'One purchase covers you and your partner.',
    freeWith: 'One purchase covers you and {{name}}.',
    lifetime: 'Yours for life, with nothing more to pay.',
    lifetimeAndSubscription: 'Yours for life. Make sure that your subscription is canceled.',
    subscription: 'Paid until {{date}}.',
    both: 'Paid until {{date}}. Your partner’s purchase covers you too, so you need only one.',
    partner: '{{name}}’s purchase already covers you.',
    yourPartner: 'Your partner',
  },
  features: {
    subLedgers: {
      title: 'Unlimited sub-ledgers',
      headline: 'A ledger for everything',
      free: 'A free account has room for {{subLedgers}}',
    },
    trips: {
      title: 'Unlimited trips',
      headline: 'Plan the next trip too',
      free: 'A free account organizes {{trips}} at a time',
    },
    goals: {
      title: 'Unlimited savings goals',
      headline: 'Save for all of it',
      free: 'A free account has room for {{goals}}',
    },
    widgets: {
      title: 'Medium and large widgets',
      headline: 'See more at a glance',
      free: 'A free account has the small one',
    },
    themes: {
      title: 'Six more themes',
      headline: 'Make it look like you',
      free: 'Each in light and dark',
    },
    csv: {
      title: 'CSV import and export',
      headline: 'Bring your history along',
      free: 'From your bank, or to a spreadsheet',
    },
    ads: { title: 'No ads', headline: 'Just your money', free: 'Not even ours' },
  },
  choosePlan: 'Plan',
  plans: {
    yearly: { name: 'Yearly', note: 'Renews every year', buy: 'Subscribe for {{price}} a year' },
    monthly: {
      name: 'Monthly',
      note: 'Renews every month',
      buy: 'Subscribe for {{price}} a month',
    },
    lifetime: { name: 'Lifetime', note: 'Pay once', buy: 'Buy for {{price}}' },
  },
  saving: 'Save {{percent}}',
  stores: { apple: 'App Store', google: 'Google Play' },
  terms:
    'Payment is charged to your {{store}} account. A subscription renews at the price shown unless you cancel it there at least 24 hours before it ends. If Plus ends, everything you made stays.',
  termsLink: 'Terms of use',
  privacyLink: 'Privacy notice',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  switchToLifetime: 'Switch to Lifetime',
  cancelAfterLifetime:
    'Buying Lifetime doesn’t end your subscription. Cancel it in the store where you bought it.',
  awaitingPayment:
    'The store is waiting for approval or payment. Plus starts once that is through.',
  welcome: 'Welcome to Plus',
  restored: 'Plus is restored',
  ad: { label: 'Ad', line: '{{feature}} with Plus' },
  themes: {
    title: 'Theme',
    hint: 'Each one comes in light and dark.',
    locked: '{{name}}, needs Plus',
    names: {
      default: 'Classic',
      forest: 'Forest',
      lagoon: 'Lagoon',
      ember: 'Ember',
      blossom: 'Blossom',
      iris: 'Iris',
      graphite: 'Graphite',
    },
  },
} as const;

export const plusRefusals = {
  needsPlus: 'This needs Twopurse Plus.',
  nothingToRestore:
    'This store account has no current Plus purchase. Check that it is the one you paid with.',
  purchaseInvalid: 'The store didn’t confirm this purchase, so Plus wasn’t added.',
  purchaseOwned: 'This store account already has that plan. Tap Restore purchases.',
  purchaseTaken:
    'This purchase belongs to another Twopurse account. Sign in to that one to use it.',
  purchaseUnconfirmed:
    'Your payment went through, but we couldn’t confirm it yet. Twopurse tries again when you next open it, or you can tap Restore purchases.',
  storeNotConfigured: 'Plus isn’t on sale in this store yet. You weren’t charged.',
  storeRefused:
    'The store declined. Check your payment method and that purchases are allowed on this phone.',
  storeUnreachable: 'Can’t reach the store. Check your connection and try again.',
};
