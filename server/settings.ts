import path from 'node:path';
import {webLink} from '@town-guide/core/schemas/fields';
import {z} from 'zod';
import {parseOrRefuse} from './refusal';

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'Use a postgres:// address, or leave it unset',
    )
    .optional(),
  PUBLIC_URL: webLink.optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      list =>
        list
          .split(',')
          .every(proxy => proxySchema.safeParse(proxy.trim()).success),
      'List addresses or ranges, such as 10.0.0.0/8, or loopback or uniquelocal',
    )
    .default('loopback'),
});

export function readSettings(environment: NodeJS.ProcessEnv = process.env) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const values = parseOrRefuse(environmentSchema, Object.fromEntries(given));
  return {
    port: values.PORT,
    host: values.HOST,
    dataFolder: path.resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: values.TRUST_PROXY,
  };
}

export type Settings = ReturnType<typeof readSettings>;
