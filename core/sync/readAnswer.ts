import {z} from 'zod';
import {accessInfoSchema} from '../schemas/accessInfo';
import {
  itemSchemas,
  kinds,
  perKind,
  type ContentAnswer,
  type ItemLists,
} from '../schemas/content';
import {instant} from '../schemas/fields';
import {townSchema} from '../schemas/town';

const envelopeSchema = z.object({
  updatedAt: instant,
  full: z.boolean(),
  town: townSchema.nullable(),
  accessInfo: accessInfoSchema.nullable(),
  removed: z.array(z.object({kind: z.string(), id: z.string()})),
  ...perKind(() => z.array(z.looseObject({id: z.string()}))),
});

/**
 * Checks what came back from `GET /content`, and throws when it is something
 * else, such as a captive portal's page. An item this app cannot read (a newer
 * server's category, say) counts as removed, so that no stale version lingers.
 */
export function readAnswer(body: unknown): ContentAnswer {
  const envelope = envelopeSchema.parse(body);
  const removed = envelope.removed.flatMap(gone => {
    const kind = kinds.find(known => known === gone.kind);
    return kind ? [{kind, id: gone.id}] : [];
  });
  const lists = perKind(kind =>
    envelope[kind].flatMap(candidate => {
      const item = itemSchemas[kind].safeParse(candidate);
      if (!item.success) {
        removed.push({kind, id: candidate.id});
      }
      return item.success ? [item.data] : [];
    }),
  ) as ItemLists;
  return {...envelope, ...lists, removed};
}
