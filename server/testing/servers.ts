import {buildCommand, startServer, type RunningServer} from './command';

/** `startServer` for a test file. Whatever a test leaves running is stopped. */
export function serverStarter() {
  const started: RunningServer[] = [];
  beforeAll(() => {
    buildCommand();
  });
  afterEach(() =>
    Promise.all(started.splice(0).map(server => server.stop('SIGKILL'))),
  );
  return async (...options: Parameters<typeof startServer>) => {
    const server = await startServer(...options);
    started.push(server);
    return server;
  };
}
