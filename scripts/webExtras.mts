// What the browser app needs beside Metro's output.
import {createHash} from 'node:crypto';
import {cpSync, globSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {buildSync} from 'esbuild';
import {writeBrowserViewer} from '../phone/web/pdfViewer/build.js';

const root = path.join(import.meta.dirname, '..');
const installed = (file: string) => path.join(root, 'node_modules', file);

/** The text font comes in slices by character range, so a page fetches only those it shows. */
function copyFonts(webFolder: string) {
  const vendor = path.join(webFolder, 'vendor');
  const textFont = installed('@fontsource/noto-sans-jp');
  const css = ['400.css', '700.css']
    .map(file => readFileSync(path.join(textFont, file), 'utf8'))
    .join('')
    .replace(/, url\([^)]+\.woff\) format\('woff'\)/g, '');
  for (const file of css.match(/files\/[^)]+/g) ?? []) {
    cpSync(path.join(textFont, file), path.join(vendor, file));
  }
  cpSync(
    installed('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
    path.join(vendor, 'Ionicons.ttf'),
  );
  writeFileSync(
    path.join(vendor, 'fonts.css'),
    `${css}@font-face {font-family: Ionicons; src: url(Ionicons.ttf); font-display: block}`,
  );
}

function buildServiceWorker(webFolder: string) {
  const files = globSync(
    [
      'index.html',
      '_expo/static/**/*.{js,css}',
      'vendor/{fonts.css,Ionicons.ttf}',
    ],
    // Editors work online, and visitors should not pay for their screens.
    {cwd: webFolder, exclude: ['**/Editor*']},
  ).map(file => ({
    url: `/app/${file.replaceAll(path.sep, '/')}`,
    // Metro's files have a hash in their names already.
    revision: file.startsWith('_expo')
      ? null
      : createHash('sha1')
          .update(readFileSync(path.join(webFolder, file)))
          .digest('hex'),
  }));
  buildSync({
    entryPoints: [path.join(root, 'phone/web/offline.ts')],
    outfile: path.join(webFolder, 'offline.js'),
    bundle: true,
    minify: true,
    define: {APP_FILES: JSON.stringify(files)},
  });
}

export function addWebExtras(webFolder: string) {
  copyFonts(webFolder);
  writeBrowserViewer(path.join(webFolder, 'vendor'));
  buildServiceWorker(webFolder);
}
