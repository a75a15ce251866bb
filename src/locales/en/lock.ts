export const lock = {
  title: 'Twopurse is locked',
  hint: 'Unlock it the way you unlock your phone.',
  unlock: 'Unlock',
  usePasscode: 'Use passcode',
  setting: 'App lock',
  settingHint: 'At launch, and after a minute away',
  needsPasscode: 'Needs a passcode on this phone',
  reasons: {
    app: 'Unlock Twopurse',
    vault: 'Open your gift vault',
    turnOn: 'Turn on the app lock',
    turnOff: 'Turn off the app lock',
    signInMethods: 'Change how you sign in',
    download: 'Download your data',
    deleteAccount: 'Delete your account',
  },
} as const;
