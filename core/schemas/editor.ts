import {z} from 'zod';
import * as field from './fields';
import {rule} from './messages';

export const roles = ['editor', 'admin'] as const;
export type Role = (typeof roles)[number];

export const emailSchema = field
  .text(254)
  .toLowerCase()
  .pipe(z.email(rule('email')));
export const newPasswordSchema = field.anyText.min(10).max(200);

export const signInSchema = z.object({
  email: emailSchema,
  password: field.anyText.min(1, rule('required')).max(200),
});
export const editorInputSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  role: z.enum(roles),
});

export type SignIn = z.infer<typeof signInSchema>;
export type EditorInput = z.infer<typeof editorInputSchema>;
export type Editor = {userId: string; email: string; role: Role};
export type Session = {token: string; role: Role};
