export const signIn = {
  tagline: 'Yours, mine and ours',
  pitch: 'A private ledger for each of you, and one that you share.',
  email: 'E-mail address',
  emailHint: 'We’ll send you a six-digit code. There is no password.',
  sendCode: 'Send code',
  withApple: 'Continue with Apple',
  agreement: 'By continuing, you accept the terms of use.',
  lapsed: 'Your sign-in has expired. Sign in again, and any unsent changes will go through.',
  codeTitle: 'Check your e-mail',
  codeHint: 'Enter the code we sent to {{email}}.',
  code: 'Sign-in code',
  checking: 'Signing in…',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  resent: 'A new code is on its way',
  onboarding: {
    step: 'Step {{step}} of 2',
    nameTitle: 'What should we call you?',
    nameHint: 'Your partner and your travel friends will see this name.',
    name: 'Your name',
    newWithApple:
      'This starts a new account. If you have one already, go back, sign in by e-mail and connect Apple on the Me tab.',
    currencyTitle: 'What is your home currency?',
    currencyHint: 'Your personal ledger adds everything up in it.',
    currency: 'Home currency',
    finish: 'Create my ledger',
    next: 'Continue',
  },
} as const;

export const signInRefusals = {
  codeWrong: 'That code isn’t right. Tries left: {{triesLeft}}.',
  codeExpired: 'That code has expired. Send a new one.',
  codeTriesUsed: 'Too many wrong tries. Send a new code.',
  resendTooSoon: 'A code was just sent. You can ask for another in {{seconds}} s.',
  tooManyCodes: 'Too many codes were asked for. Try again in {{minutes}} min.',
  emailTaken:
    'That address signs in to another Twopurse account. Delete that account first, or use another address.',
  appleTaken:
    'That Apple Account signs in to another Twopurse account. Disconnect it there, or delete that account, first.',
  appleFailed: 'That didn’t go through with Apple. Try again.',
  lastSignInMethod: 'Add an e-mail address first, so that you can still sign in.',
  mailFailed: 'We couldn’t send the e-mail. Check the address and try again.',
};
