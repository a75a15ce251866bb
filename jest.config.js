const ES_MODULE_PACKAGES = [
  'uuid',
  'dinero.js',
  '@exodus',
  '@faker-js',
  'firebase',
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

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

const onNode = (displayName, testMatch, options) => ({
  ...common,
  displayName,
  testMatch,
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  ...options,
});

const onPhone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx', '<rootDir>/src/**/*.test.tsx'],
  transform: { '\\.mjs$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.js'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    onNode('logic', ['<rootDir>/{domain,src,rules,dev,functions/src}/**/*.test.ts'], {
      setupFiles: ['<rootDir>/test/seedProperties.ts'],
    }),
    onPhone('ios'),
    onPhone('android'),
    onNode('rules', ['<rootDir>/test/rules/**/*.test.ts']),
    onNode('functions', ['<rootDir>/test/functions/**/*.test.ts'], {
      setupFilesAfterEnv: ['<rootDir>/test/functions/setup.ts'],
    }),
  ],
};
