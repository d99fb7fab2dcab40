import {fileURLToPath} from 'node:url';
import {createApp} from '../http/app';
import {readSettings, type Settings} from '../settings';
import {withTownData, type TownData} from '../townData';

/** How long requests in flight may take to finish after a signal. */
const GRACE_MS = 10_000;

// Heard from the start, and more than once: npm passes on a Ctrl-C that the terminal has also sent.
const stopped = new Promise(resolve => {
  process.on('SIGTERM', resolve).on('SIGINT', resolve);
});

/** Serves until SIGTERM or SIGINT. `notes` are printed under the address. */
export async function serveUntilStopped(
  data: TownData,
  settings: Settings,
  notes: string[] = [],
) {
  // The bundled command sits beside the built app.
  const webFolder = fileURLToPath(new URL('web', import.meta.url));
  const app = createApp(data, {...settings, webFolder});
  const {port, host} = settings;
  const address = await app.listen({port, host, backlog: 4096});
  console.log([`Serving the guide at ${address}`, ...notes].join('\n'));

  await stopped;
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  // Connections kept alive after their last answer would hold the server open.
  setInterval(() => app.server.closeIdleConnections(), 100).unref();
  await app.close();
}

export const serve = () =>
  withTownData(data => serveUntilStopped(data, readSettings()));
