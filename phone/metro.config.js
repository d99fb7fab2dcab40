const {getDefaultConfig} = require('expo/metro-config');
const {writeAndroidViewer} = require('./web/pdfViewer/build');

// Here, so that every way of bundling the app has it, Gradle's included.
writeAndroidViewer(`${__dirname}/generated/pdfViewer.html`);

const config = getDefaultConfig(__dirname);
const {getTransformOptions} = config.transformer;

// Gradle and Xcode both bundle through here, so this is what stops a release that lacks its settings.
config.transformer.getTransformOptions = async (entries, options, ...rest) => {
  if (!options.dev && options.platform !== 'web') {
    const {parseTownSettings} =
      await import('../scripts/phone/townSettings.mts');
    parseTownSettings(process.env, {release: true});
  }
  return getTransformOptions(entries, options, ...rest);
};

// Settings are written into the transformed files, which must not outlive them in the cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
