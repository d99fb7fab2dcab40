import {createInterface} from 'node:readline';
import {editorInputSchema} from '@town-guide/core/schemas/editor';
import {addEditor, setPassword} from '../accounts/editors';
import {parseOrRefuse} from '../refusal';
import {withTownData} from '../townData';

/** With no output stream, a terminal does not echo what is typed. */
async function readPassword() {
  const terminal = process.stdin.isTTY;
  if (terminal) {
    process.stderr.write('Password (not shown): ');
  }
  const lines = createInterface({input: process.stdin, terminal});
  const first = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (terminal) {
    process.stderr.write('\n');
  }
  return first.value;
}

export async function add(email: string, {role}: {role: string}) {
  const input = parseOrRefuse(editorInputSchema, {
    email,
    role,
    password: await readPassword(),
  });
  await withTownData(({db}) => addEditor(db, input));
  console.log(`Added ${input.email} as ${input.role}.`);
}

export async function password(email: string) {
  const input = parseOrRefuse(editorInputSchema.omit({role: true}), {
    email,
    password: await readPassword(),
  });
  await withTownData(({db}) => setPassword(db, input.email, input.password));
  console.log(`Changed the password of ${input.email}.`);
}
