const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gluestack-ui',
  '@noble',
  'nativewind',
  'standard-navigation',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/build'],
};

const inNode = (displayName) => ({
  ...shared,
  displayName,
  testMatch: [`<rootDir>/test/${displayName}/**/*.test.ts`],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
});

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
});

module.exports = { projects: [inNode('unit'), onPhone('ios'), onPhone('android'), inNode('long')] };
