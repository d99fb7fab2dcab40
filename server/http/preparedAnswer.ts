import {negotiate} from '@fastify/accept-negotiator';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {compress, encodings, type Encoding} from '../compress';
import {digest} from '../digest';

const WORTH_COMPRESSING_BYTES = 512;

type Variant = {body: Buffer | string; headers: Record<string, string>};

/** JSON that many will ask for: each encoding of it is made once, when first wanted. */
export class PreparedAnswer {
  readonly size: number;
  private readonly bytes: Buffer;
  private readonly etag: string;
  private readonly plain: Variant;
  private readonly compressed: Partial<Record<Encoding, Promise<Variant>>> = {};

  constructor(json: string, cacheControl = 'no-cache') {
    this.bytes = Buffer.from(json);
    this.size = this.bytes.length;
    this.etag = `W/"${digest(this.bytes).slice(0, 20)}"`;
    this.plain = {
      // Node sends a short string in one write with the headers.
      body: this.size < WORTH_COMPRESSING_BYTES ? json : this.bytes,
      headers: {
        'content-type': 'application/json; charset=utf-8',
        'content-length': String(this.size),
        'x-content-type-options': 'nosniff',
        'cache-control': cacheControl,
        vary: 'accept-encoding',
        etag: this.etag,
      },
    };
  }

  async send({headers: asked}: FastifyRequest, reply: FastifyReply) {
    if (asked['if-none-match']?.includes(this.etag)) {
      return reply.code(304).header('etag', this.etag).send();
    }
    const encoding =
      this.size >= WORTH_COMPRESSING_BYTES &&
      negotiate(asked['accept-encoding'] ?? '', [...encodings]);
    const {body, headers} = encoding
      ? await (this.compressed[encoding] ??= this.encode(encoding))
      : this.plain;
    // The headers are final, so Fastify has nothing to add.
    reply.hijack().raw.writeHead(200, headers).end(body);
  }

  private async encode(encoding: Encoding): Promise<Variant> {
    const body = await compress(this.bytes, encoding);
    return {
      body,
      headers: {
        ...this.plain.headers,
        'content-encoding': encoding,
        'content-length': String(body.length),
      },
    };
  }
}
