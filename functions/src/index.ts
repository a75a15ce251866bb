import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { smtpMailer } from './signIn/mailer';
import { noticePush } from './notices/push';
import { appStores } from './plus/stores';

const smtpUrl = defineSecret('SMTP_URL');
const codeKey = defineSecret('SIGN_IN_CODE_KEY');
const mailFrom = defineString('MAIL_FROM');

initializeApp();

export = createFunctions({
  now: Date.now,
  push: noticePush,
  stores: appStores(),
  signIn: {
    sendMail: smtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
    codeKey: () => codeKey.value(),
    codesPerNetworkAnHour: 60,
    secrets: [smtpUrl, codeKey],
  },
});
