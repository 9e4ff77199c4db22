const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');
const path = require('node:path');

const RESOURCE = 'xml/data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const NOTHING = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      const folder = await AndroidConfig.Paths.getResourceFolderAsync(
        android.modRequest.projectRoot,
      );
      await XML.writeXMLAsync({
        path: path.join(folder, `${RESOURCE}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': NOTHING, 'device-transfer': NOTHING } },
      });
      return android;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRulesInManifest = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = `@${RESOURCE}`;
    return manifest;
  });

/**
 * From Android 12, `allowBackup: false` no longer stops pupils' data being copied to a new device.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withPlugins(config, [withRulesFile, withRulesInManifest]);
