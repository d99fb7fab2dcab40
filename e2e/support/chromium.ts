import {existsSync} from 'node:fs';
import path from 'node:path';

const names = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser in CHROMIUM, else one on PATH, else the one that ships in an npm package. */
async function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => names.map(name => path.join(folder, name)))
    .find(file => existsSync(file));
  return (
    process.env.CHROMIUM ??
    onPath ??
    (await import('@sparticuz/chromium')).default.executablePath()
  );
}

export const chromiumOptions = async () => ({
  executablePath: await findChromium(),
  // Only this machine is reachable, whatever links and pictures the content names.
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
});
