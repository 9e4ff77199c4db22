const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { join } = require('node:path');

/** The same bundler set-up for the production entry and for those in dev/. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // The address is compiled in, and Metro's cache would otherwise keep an earlier build's.
  config.cacheVersion = process.env.EXPO_PUBLIC_FEEDBACK_URL ?? 'no-feedback-address';
  // A module is evaluated when first used, which shortens the start.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: join(__dirname, 'global.css'),
    configPath: join(__dirname, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
