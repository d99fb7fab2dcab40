// Plain JavaScript, since Metro's configuration runs it on whatever Node starts Gradle.
const fs = require('node:fs');
const path = require('node:path');
const {buildSync} = require('esbuild');

const pdfjs = path.dirname(require.resolve('pdfjs-dist/package.json'));

/** The Japanese maps and those they build on. Without them, a font that is not embedded draws nothing. */
const dataFiles = {
  cmaps:
    /Japan|JIS|RKSJ|^(78|Add|EUC|Ext|NWP|WP)-|^([HV]|Hankaku|Hiragana|Katakana|Roman)\./,
  standard_fonts: /^Foxit(Dingbats|Symbol)/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

function bundle(file, define = {}) {
  return buildSync({
    entryPoints: [path.join(__dirname, file)],
    bundle: true,
    minify: true,
    write: false,
    target: 'chrome110',
    loader: {'.svg': 'empty', '.gif': 'empty'},
    define: {'import.meta.url': '"file:///"', ...define},
  }).outputFiles[0].text;
}

function viewerScript() {
  const data = Object.entries(dataFiles).flatMap(([folder, wanted]) =>
    fs
      .readdirSync(path.join(pdfjs, folder))
      .filter(name => wanted.test(name))
      .map(name => [
        name,
        fs.readFileSync(path.join(pdfjs, folder, name), 'base64'),
      ]),
  );
  return bundle('viewer.ts', {
    WORKER_SOURCE: JSON.stringify(bundle('worker.ts')),
    DATA_FILES: JSON.stringify(Object.fromEntries(data)),
  });
}

/** The page can reach no network, so nothing it reads can leave the device. */
const page = (scriptSource, script) => `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src blob: data:; connect-src blob: file:; worker-src blob:; style-src 'unsafe-inline'; script-src ${scriptSource} 'wasm-unsafe-eval'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>PDF</title>
<style>${bundle('viewer.css')}</style>
<body>${script}`;

function write(file, text) {
  fs.mkdirSync(path.dirname(file), {recursive: true});
  // A running Metro reloads the app whenever one of its files is written.
  if (!fs.existsSync(file) || fs.readFileSync(file, 'utf8') !== text) {
    fs.writeFileSync(file, text);
  }
}

/** One file, which Metro packs as an asset. */
exports.writeAndroidViewer = file =>
  write(file, page("'unsafe-inline'", `<script>${viewerScript()}</script>`));

/** The server's content policy allows no inline script. */
exports.writeBrowserViewer = folder => {
  write(path.join(folder, 'pdfViewer.js'), viewerScript());
  write(
    path.join(folder, 'pdfViewer.html'),
    page("'self'", '<script src="pdfViewer.js"></script>'),
  );
};
