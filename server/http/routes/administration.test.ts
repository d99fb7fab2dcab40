import {listEditors} from '../../accounts/editors';
import {PASSWORD, townForEachTest} from '../../testing/testTown';

const town = townForEachTest();

test('an email has one account, listed without its password', async () => {
  const account = {
    email: 'Clerk@example.org',
    password: PASSWORD,
    role: 'editor',
  };
  const added = (await town.call('POST', '/editor/editors', account)).json();
  expect((await town.call('GET', '/editor/editors')).json()).toContainEqual({
    userId: added.userId,
    email: 'clerk@example.org',
    role: 'editor',
  });
  const again = await town.call('POST', '/editor/editors', account);
  expect(again.json().fields.email).toContain('already');
});

test('two admins removing each other at once leave one', async () => {
  const other = await town.newEditor('admin');
  await Promise.all([
    town.call('DELETE', `/editor/editors/${other.userId}`),
    town.call(
      'DELETE',
      `/editor/editors/${town.admin.userId}`,
      '',
      other.headers,
    ),
  ]);
  expect(await listEditors(town.data.db.read)).toMatchObject([{role: 'admin'}]);
});

test('the last admin cannot be removed', async () => {
  await town.newEditor('editor');
  const answer = await town.call(
    'DELETE',
    `/editor/editors/${town.admin.userId}`,
  );
  expect(answer.statusCode).toBe(409);
});

test('settings cannot turn a real town into the sample', async () => {
  await town.call('PUT', '/editor/town', {name: '港町', sample: true});
  expect((await town.content()).town).toMatchObject({
    name: '港町',
    sample: false,
  });
});

test("access information is not saved over another editor's", async () => {
  const save = (body: string, updatedAt: string | null) =>
    town.call('PUT', '/editor/access', {body, updatedAt});
  expect((await town.call('GET', '/editor/access')).json()).toBeNull();
  const first = (await save('By train', null)).json();
  expect((await save('By car', null)).statusCode).toBe(409);
  await save('By bus', first.updatedAt);
  expect((await save('By boat', first.updatedAt)).statusCode).toBe(409);
  expect((await town.content()).accessInfo?.body).toBe('By bus');
});

test("settings are not saved over another admin's", async () => {
  const read = async () => (await town.call('GET', '/editor/town')).json();
  const save = async (opened: object, name: string) =>
    (await town.call('PUT', '/editor/town', {...opened, name})).statusCode;
  for (const name of ['港町', '浜町']) {
    const opened = await read();
    expect(await save(opened, name)).toBe(200);
    expect(await save(opened, '岬町')).toBe(409);
    expect((await town.content()).town?.name).toBe(name);
  }
});
