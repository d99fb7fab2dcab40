import type {z} from 'zod';
import {editorInputSchema} from './editor';
import {describeFields} from './messages';
import {spotInputSchema} from './spot';

const complaints = (schema: z.ZodType, input: object) =>
  describeFields(schema.safeParse(input).error as z.ZodError, 'en');

test.each([undefined, '', '  '])('a name of %p is required', name => {
  expect(complaints(spotInputSchema, {category: 'history', name})).toEqual({
    name: 'This is required',
  });
});

test('text of the wrong length is told its limit, not that it is missing', () => {
  expect(
    complaints(spotInputSchema, {
      category: 'history',
      name: 'x'.repeat(201),
      summary: 'x'.repeat(2001),
    }),
  ).toEqual({
    name: 'At most 200 characters',
    summary: 'At most 2000 characters',
  });
  expect(
    complaints(editorInputSchema, {
      email: 'a@town.example',
      role: 'editor',
      password: 'short',
    }),
  ).toEqual({password: 'At least 10 characters'});
});
