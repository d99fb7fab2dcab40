import {execFileSync, spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const cli = path.resolve('dist/cli.mjs');

export const admin = {
  email: 'admin@town.example',
  password: 'a long test password',
};

/** The real server and command, on a data folder of their own. */
export class TestTown {
  url = '';
  /** What `serve` has printed so far. */
  output = '';
  private folder = mkdtempSync(path.join(tmpdir(), 'town-guide-'));
  private env = {
    ...process.env,
    DATA_DIR: path.join(this.folder, 'data'),
    DATABASE_URL: '',
    PORT: '0',
  };
  private server?: ChildProcess;
  private token?: Promise<string>;

  /** Runs `town-guide ARGS`, and gives what it printed. */
  run(args: string[], input = '') {
    return execFileSync(process.execPath, [cli, ...args], {
      env: this.env,
      input,
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: Infinity,
    });
  }

  async start(...args: string[]) {
    const server = spawn(process.execPath, [cli, 'serve', ...args], {
      env: this.env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.server = server;
    this.url = await new Promise((resolve, reject) => {
      server.once('exit', () =>
        reject(new Error(`The server stopped: ${this.output}`)),
      );
      server.stdout.on('data', chunk => {
        this.output += chunk;
        const address = /http:\/\/127\.0\.0\.1:\d+/.exec(this.output);
        if (address) {
          resolve(address[0]);
        }
      });
    });
  }

  /** Makes the `admin` account, once. */
  signIn() {
    this.token ??= (async () => {
      this.run(
        ['editor', 'add', admin.email, '--role', 'admin'],
        admin.password,
      );
      return (await this.send('POST', '/sessions', admin)).token;
    })();
    return this.token;
  }

  /** A call to the API as an admin. */
  async call(method: string, route: string, body?: object) {
    return this.send(method, route, body, {
      authorization: `Bearer ${await this.signIn()}`,
    });
  }

  /** Publishes an item, and gives it back as stored. */
  add(kind: string, item: object) {
    return this.call('POST', `/editor/${kind}`, {published: true, ...item});
  }

  async stop() {
    if (this.server?.exitCode === null && this.server.signalCode === null) {
      this.server.kill('SIGKILL');
      await once(this.server, 'exit');
    }
  }

  async remove() {
    await this.stop();
    rmSync(this.folder, {recursive: true, force: true});
  }

  private async send(
    method: string,
    route: string,
    body?: object,
    headers = {},
  ) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + route, {
      method,
      headers: {
        ...headers,
        ...(isJson && {'content-type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${route} answered ${response.status}: ${text}`,
      );
    }
    return text && JSON.parse(text);
  }
}
