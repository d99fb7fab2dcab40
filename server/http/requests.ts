import querystring from 'node:querystring';
import {id} from '@town-guide/core/schemas/fields';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {invalidField, notFound, Refusal, tooLarge} from '../refusal';

const paramsSchema = z.object({id});

/** The `:id` of the route. */
export function idOf(request: FastifyRequest) {
  const params = paramsSchema.safeParse(request.params).data;
  if (!params) {
    throw notFound();
  }
  return params.id;
}

const brokenUpload = () =>
  new Refusal(400, {
    en: 'The upload is broken or was cut short. Send it again.',
    ja: 'アップロードが途中で切れました。もう一度お試しください。',
  });

/** The file of a multipart request as it arrives, with the text fields sent before it. */
export async function openUpload(request: FastifyRequest, maxBytes: number) {
  const refuseSize = () => tooLarge({en: 'The file', ja: 'ファイル'}, maxBytes);
  const ROOM_FOR_FIELDS = 64 * 1024;
  if (Number(request.headers['content-length']) > maxBytes + ROOM_FOR_FIELDS) {
    throw refuseSize();
  }
  const part = request.isMultipart()
    ? await request
        .file({limits: {fileSize: Infinity, fields: 10}})
        .catch(() => Promise.reject(brokenUpload()))
    : undefined;
  if (!part) {
    throw invalidField('file', {
      en: 'Send a file as multipart/form-data',
      ja: 'ファイルを選んでください',
    });
  }
  const fields: Record<string, unknown> = Object.fromEntries(
    Object.entries(part.fields).flatMap(([name, field]) =>
      field && 'value' in field ? [[name, field.value]] : [],
    ),
  );
  async function* chunksOf(file: AsyncIterable<Buffer>) {
    let size = 0;
    try {
      for await (const chunk of file) {
        size += chunk.length;
        if (size > maxBytes) {
          throw refuseSize();
        }
        yield chunk;
      }
    } catch (error) {
      throw error instanceof Refusal ? error : brokenUpload();
    }
  }
  // React Native percent-encodes a file's name; a browser sends it as it is.
  const fileName = part.filename.replace(/(%[0-9A-F]{2})+/g, run =>
    querystring.unescape(run),
  );
  return {fileName, fields, chunks: chunksOf(part.file)};
}

/** The same, read whole into memory. */
export async function readUpload(request: FastifyRequest, maxBytes: number) {
  const {chunks, ...upload} = await openUpload(request, maxBytes);
  const pieces = [];
  for await (const chunk of chunks) {
    pieces.push(chunk);
  }
  return {...upload, bytes: Buffer.concat(pieces)};
}
