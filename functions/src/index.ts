import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { noticePush } from './notices/push';
import { appStore } from './plus/appStore';
import { googlePlay } from './plus/googlePlay';
import { appleId } from './signIn/appleId';
import { smtpMailer } from './signIn/mailer';

const smtpUrl = defineSecret('SMTP_URL');
const codeKey = defineSecret('SIGN_IN_CODE_KEY');
const mailFrom = defineString('MAIL_FROM');

// A store whose settings are left empty sells nothing.
const optional = (name: string) => defineString(name, { default: '' });
const bundleId = optional('APP_STORE_BUNDLE_ID');
const appStoreAppId = optional('APP_STORE_APPLE_ID');
const issuerId = optional('APP_STORE_ISSUER_ID');
const keyId = optional('APP_STORE_KEY_ID');
const rootCertificates = optional('APP_STORE_ROOT_CERTIFICATES');
const appStoreKey = defineSecret('APP_STORE_PRIVATE_KEY');
const playPackage = optional('PLAY_PACKAGE_NAME');

const servicesId = optional('APPLE_SERVICES_ID');
const redirectUrl = optional('APPLE_REDIRECT_URL');
const teamId = optional('APPLE_TEAM_ID');
const signInKeyId = optional('APPLE_SIGN_IN_KEY_ID');
const signInKey = defineSecret('APPLE_SIGN_IN_PRIVATE_KEY');
const appleSettings = () => ({
  servicesId: servicesId.value(),
  redirectUrl: redirectUrl.value(),
  teamId: teamId.value(),
  keyId: signInKeyId.value(),
  privateKey: signInKey.value(),
});

initializeApp();

export = createFunctions({
  now: Date.now,
  push: noticePush,
  stores: {
    apple: () =>
      appStore({
        bundleId: bundleId.value(),
        appleId: appStoreAppId.value(),
        issuerId: issuerId.value(),
        keyId: keyId.value(),
        rootCertificates: rootCertificates.value(),
        privateKey: appStoreKey.value(),
      }),
    google: () => googlePlay(playPackage.value()),
    secrets: [appStoreKey],
  },
  signIn: {
    sendMail: smtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
    apple: appleId(appleSettings, fetch),
    codeKey: () => codeKey.value(),
    codesPerNetworkAnHour: 60,
    secrets: [smtpUrl, codeKey, signInKey],
  },
});
