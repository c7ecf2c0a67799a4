import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

// These ship ES modules or JSX, which Jest must compile.
const COMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@rn-primitives',
  'lucide-react-native',
  'supercluster',
  'kdbush',
];

// These parts of those packages are large, and already plain CommonJS.
const PRECOMPILED_PATHS = [
  '/react-native/Libraries/Renderer/implementations/',
  '/expo-router/build/(?!testing-library)',
  '/react-native-(screens|svg)/lib/commonjs/',
];

function createProject(platform, { watchPlugins, ...preset }) {
  const babelOptions = {
    presets: ['expo/internal/babel-preset'],
    // Metro implements import() itself. Jest needs it compiled to require().
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  };
  return {
    ...preset,
    rootDir: `${import.meta.dirname}/../..`,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/phone/server-environment.cjs',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${COMPILED_PACKAGES.join('|')})`,
      ...PRECOMPILED_PATHS,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

export default {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  maxWorkers: 2,
  // The first test of a run includes compiling React Native.
  testTimeout: 240_000,
};
