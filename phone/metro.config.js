const {getDefaultConfig} = require('expo/metro-config');
const {writeAndroidViewer} = require('./web/pdfViewer/build');

// Here, so that every way of bundling the app has it, Gradle's included.
writeAndroidViewer(`${__dirname}/generated/pdfViewer.html`);

module.exports = getDefaultConfig(__dirname);
