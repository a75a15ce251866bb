const ES_MODULE_PACKAGES = ['uuid', 'dinero.js', '@exodus'];
const PHONE_PACKAGES = [
  'firebase/',
  '@firebase',
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@notifee',
  '@shopify',
  'victory-native',
  'd3-',
  'internmap',
];

const transforming = (packages) => ({
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  transformIgnorePatterns: [`/node_modules/(?!${packages.join('|')})`],
});

const onNode = (displayName, testMatch, options) => ({
  ...transforming(ES_MODULE_PACKAGES),
  displayName,
  testMatch,
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  ...options,
});

const onPhone = (platform) => ({
  ...transforming([...ES_MODULE_PACKAGES, ...PHONE_PACKAGES]),
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx', '<rootDir>/src/**/*.test.tsx'],
  transform: { '\\.mjs$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.js'],
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    onNode('logic', ['<rootDir>/{domain,src,rules,dev,functions/src}/**/*.test.ts'], {
      setupFiles: ['<rootDir>/test/seedProperties.ts'],
    }),
    onPhone('ios'),
    onPhone('android'),
    onNode('rules', ['<rootDir>/test/rules/**/*.test.ts']),
    onNode('endurance', ['<rootDir>/test/{endurance,stored}/**/*.test.ts']),
    onNode('functions', ['<rootDir>/test/functions/**/*.test.ts'], {
      setupFilesAfterEnv: ['<rootDir>/test/functions/setup.ts'],
    }),
  ],
};
