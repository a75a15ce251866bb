export const legal = {
  privacy: {
    title: 'Privacy notice',
    summary:
      'Twopurse stores what you enter so that it can show it to you, and to the people you choose to share it with. It doesn’t sell your data, track you or connect to your bank.',
    sections: [
      {
        heading: 'What we store',
        body: 'Your e-mail address, your name, your settings and everything you enter or import, with each ledger’s time zone. If you sign in with Apple, the identifier and token that Apple gives us. If you buy Plus, the store’s order number and how long it is paid for, but no card details.',
      },
      {
        heading: 'What is private',
        body: 'No other user can read your personal ledger, sub-ledgers, personal goals, net worth, income or gift vault. The database itself refuses them. If you both agree to split by income, your partner sees the ratio and could work out your income from it.',
      },
      {
        heading: 'What others see',
        body: 'Your partner sees your name, whether your Plus covers them, and everything in the household, edits and deletions included. After you unlink, you can both still read it. The members of a trip see your name and everything on that trip. Nobody is shown your e-mail address.',
      },
      {
        heading: 'What stays on your phone',
        body: 'Receipts are read on your phone, and their photos are never uploaded. Your face, fingerprint and passcode are checked by the phone, which tells us only whether they matched. The phone also keeps a copy of your records so that the app works offline, and widgets show figures from it unless you hide amounts. Signing out removes all of this.',
      },
      {
        heading: 'Who handles it for us',
        body: 'Google’s Firebase runs our sign-in, database and server. Your data is encrypted on its way there and in storage, but not end to end, so those who run Twopurse can reach it. A mail provider delivers your sign-in codes, and Apple or Google takes payments. On Android, receipts are read by Google’s ML Kit, which can send Google figures about how it performs, but not your photos.',
      },
      {
        heading: 'Logs and advertising',
        body: 'Our server logs the network address of each request, and counts sign-in codes for a day or two to stop abuse. We use no analytics service and no advertising network. The only ad is our own, for Plus.',
      },
      {
        heading: 'Taking your data, or deleting it',
        body: 'On the Me tab you can download your data for free, or delete your account. Deleting removes your sign-in, name, address, private records and every word you wrote. The amounts and dates of what you shared stay, with no name, until the last member of that household or trip has gone. What other people wrote or accepted into their own records remains theirs.',
      },
      {
        heading: 'Questions',
        body: 'Write to us through the support link on Twopurse’s page in your app store. You can also complain to the data protection authority where you live.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    summary:
      'Twopurse keeps records and does the math. It holds no money, moves none and gives no financial advice. By using it you accept these terms.',
    sections: [
      {
        heading: 'Your account',
        body: 'An account is for one person who is old enough to agree to these terms. Anyone who can read your e-mail or use your Apple Account can sign in as you, so keep them safe. Give an invite code only to the person it is meant for.',
      },
      {
        heading: 'What you enter',
        body: 'It stays yours. You let us store it and show it to your household and trips as you direct. Don’t use Twopurse to break the law, to harass anyone, to reach other people’s data or to overload the service. We may close an account that does.',
      },
      {
        heading: 'Balances and exchange rates',
        body: 'Balances follow from what people enter. Marking one as settled records a payment and doesn’t make it. Exchange rates are a guide: each shows its date, and your bank’s will differ.',
      },
      {
        heading: 'Twopurse Plus',
        body: 'Plus is bought through your app store, at the price shown before you pay. A monthly or yearly plan renews until you cancel it with the store, and deleting your account doesn’t cancel it. A lifetime purchase lasts as long as the service does. Your purchase covers your partner while you are linked. The store handles refunds, and a refund ends Plus. When Plus ends, nothing you made is deleted.',
      },
      {
        heading: 'The service',
        body: 'We work to keep Twopurse right and running, but provide it as it is. As far as the law allows, we aren’t liable for decisions made from its figures or for times when it can’t be reached. Nothing here limits your rights as a consumer.',
      },
      {
        heading: 'Changes and leaving',
        body: 'New terms arrive with a new version of the app. You can download your data or delete your account at any time, on the Me tab.',
      },
    ],
  },
  licences: {
    title: 'Licenses',
    data: 'Data and artwork',
    software: 'Open-source software',
    credits: [
      { heading: 'Exchange rates', body: 'Fawaz Ahmed’s currency-api, under CC0 1.0' },
      { heading: 'Currency names', body: 'Unicode CLDR, under the Unicode license' },
      { heading: 'Minor units', body: 'ISO 4217, by way of Dinero.js' },
      { heading: 'Inter', body: 'The Inter Project Authors, under the SIL Open Font License 1.1' },
      { heading: 'Ionicons', body: 'Ionic, under the MIT license' },
    ],
  },
} as const;
