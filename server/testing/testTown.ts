import path from 'node:path';
import type {
  ContentAnswer,
  Items,
  Kind,
} from '@town-guide/core/schemas/content';
import type {Role} from '@town-guide/core/schemas/editor';
import type {InjectOptions} from 'fastify';
import {addEditor} from '../accounts/editors';
import {signIn} from '../accounts/sessions';
import {newId} from '../content/edit';
import {createApp} from '../http/app';
import {openTownData} from '../townData';
import {newLocation} from './location';

export const PASSWORD = 'correct horse battery';

/** An empty town on a real database, with its app and a signed-in admin. */
export async function openTestTown() {
  const location = await newLocation();
  const data = await openTownData(location);
  const webFolder = path.join(location.dataFolder, 'web');
  const app = createApp(data, {trustProxy: 'loopback', webFolder});
  const routes: {method: string; url: string}[] = [];
  app.addHook('onRoute', ({method, url}) => {
    routes.push(...[method].flat().map(each => ({method: each, url})));
  });
  await app.ready();

  async function newEditor(role: Role) {
    const account = {email: `${newId()}@example.org`, password: PASSWORD};
    const editor = await addEditor(data.db, {...account, role});
    const {token} = await signIn(data.db, account, 'test');
    return {...editor, token, headers: {authorization: `Bearer ${token}`}};
  }
  const admin = await newEditor('admin');

  /** A request as the admin. */
  const call = (
    method: InjectOptions['method'],
    url: string,
    payload?: InjectOptions['payload'],
    headers?: InjectOptions['headers'],
  ) =>
    app.inject({method, url, payload, headers: {...admin.headers, ...headers}});

  return {
    data,
    location,
    webFolder,
    app,
    routes,
    admin,
    newEditor,
    call,
    /** A multipart POST as the admin, with `fields` before the file. */
    upload(
      url: string,
      file: Uint8Array | string,
      {fileName = 'upload', fields = {} as Record<string, string>} = {},
    ) {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.set(name, value));
      form.set('file', new Blob([Buffer.from(file)]), fileName);
      return call('POST', url, form);
    },
    async create<K extends Kind>(kind: K, input: object): Promise<Items[K]> {
      const answer = await call('POST', `/editor/${kind}`, input);
      if (answer.statusCode !== 201) {
        throw new Error(`${answer.statusCode} ${answer.body}`);
      }
      return answer.json();
    },
    async content(since?: string): Promise<ContentAnswer> {
      const query: Record<string, string> = since ? {since} : {};
      return (await app.inject({url: '/content', query})).json();
    },
    async close() {
      await app.close();
      await data.db.close();
      await location.remove();
    },
  };
}

export type TestTown = Awaited<ReturnType<typeof openTestTown>>;

/** Gives each test in the file a fresh town, behind one object. */
export function townForEachTest() {
  const town = {} as TestTown;
  beforeEach(async () => {
    Object.assign(town, await openTestTown());
  });
  afterEach(() => town.close());
  return town;
}
