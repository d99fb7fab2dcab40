import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import type {TownLocation} from '../townData';

const command = path.resolve('dist/cli.mjs');

export const buildCommand = () =>
  execFileSync(process.execPath, ['scripts/town.mts', '--version']);

export const environmentFor = ({dataFolder, databaseUrl}: TownLocation) => ({
  PATH: process.env.PATH,
  PORT: '0',
  DATA_DIR: dataFolder,
  DATABASE_URL: databaseUrl,
});

export async function runCommand(
  location: TownLocation,
  args: string[],
  {input = '', environment = {}} = {},
) {
  const child = spawn(process.execPath, [command, ...args], {
    env: {...environmentFor(location), ...environment},
  });
  child.stdin.end(input);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return {stdout, stderr, code};
}

/** Starts a program and waits for it to print its address. */
export async function startListening(
  [program = '', ...args]: string[],
  env: NodeJS.ProcessEnv,
) {
  const child = spawn(program, args, {env});
  const exited = once(child, 'close');
  let log = '';
  child.stderr.on('data', chunk => (log += chunk));
  const address = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      log += `${line}\n`;
      const found = /http:\/\/[\d.:]+/.exec(line);
      if (found) {
        resolve(found[0]);
      }
    });
    exited.then(() => reject(new Error(`It did not start: ${log}`)), reject);
  });
  return {
    address,
    pid: child.pid,
    log: () => log,
    /** Answers the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
    async content(since = '') {
      const answer = await fetch(`${address}/content?since=${since}`);
      return answer.json();
    },
    call: (method: string, url: string, body?: object, token = '') =>
      fetch(address + url, {
        method,
        body: JSON.stringify(body),
        headers: {
          'content-type': 'application/json',
          authorization: `Bearer ${token}`,
        },
      }),
  };
}

export type RunningServer = Awaited<ReturnType<typeof startListening>>;

/** `town-guide serve` in a process of its own, on a free loopback port. `launcher` is a command to run it under. */
export const startServer = (
  location: TownLocation,
  {args = [] as string[], launcher = [] as string[]} = {},
) =>
  startListening(
    [...launcher, process.execPath, command, 'serve', ...args],
    environmentFor(location),
  );
