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

const ITEMS_BETWEEN_PAUSES = 100;

/** An object schema would copy every item, only for it to be copied again below. */
const hasId = z.custom<{id: string}>(
  item => typeof (item as {id?: unknown} | null)?.id === 'string',
);

const envelopeSchema = z.object({
  updatedAt: instant,
  full: z.boolean(),
  town: townSchema.nullable(),
  accessInfo: accessInfoSchema.nullable(),
  removed: z.array(z.object({kind: z.string(), id: z.string()})),
  ...perKind(() => z.array(hasId)),
});

/**
 * Checks what came back from `GET /content`, and throws when it is something
 * else, such as a captive portal's page. An item this app cannot read (a newer
 * server's category, say) counts as removed, so that no stale version lingers.
 * A large town takes a phone seconds, so `pause` is awaited along the way.
 */
export async function readAnswer(
  body: unknown,
  pause = async () => {},
): Promise<ContentAnswer> {
  const envelope = envelopeSchema.parse(body);
  const removed = envelope.removed.flatMap(gone => {
    const kind = kinds.find(known => known === gone.kind);
    return kind ? [{kind, id: gone.id}] : [];
  });
  const lists = perKind((): unknown[] => []);
  let checked = 0;
  for (const kind of kinds) {
    for (const candidate of envelope[kind]) {
      if (++checked % ITEMS_BETWEEN_PAUSES === 0) {
        await pause();
      }
      const item = itemSchemas[kind].safeParse(candidate);
      if (item.success) {
        lists[kind].push(item.data);
      } else {
        removed.push({kind, id: candidate.id});
      }
    }
  }
  return {...envelope, ...(lists as ItemLists), removed};
}
