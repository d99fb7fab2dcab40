import type {FastifyInstance, FastifyRequest} from 'fastify';
import {LRUCache} from 'lru-cache';
import {bundleJson, EVERYTHING, usableSince} from '../../content/bundle';
import {pushFeedJson} from '../../content/pushes';
import {readCounter} from '../../content/read';
import type {Work} from '../../database/database';
import {invalidField} from '../../refusal';
import type {TownData} from '../../townData';
import {PreparedAnswer} from '../preparedAnswer';
import {perMinute, tooManyRequests} from '../rateLimits';
import {sharedRead} from '../sharedRead';

const KEPT_BYTES = 32 * 2 ** 20;
/** Pushes also leave the feed by age, with no change of revision. */
const KEPT_MS = 60 * 60 * 1000;
const PUSH_FEED = -1;

function parseSince(since: unknown) {
  if (!since) {
    return EVERYTHING;
  }
  // On its own, Date.parse finds a date in almost any text.
  const text = String(since);
  const time = /^\d{4}-\d\d-\d\d/.test(text) ? Date.parse(text) : NaN;
  if (Number.isNaN(time)) {
    throw invalidField('since', {
      en: 'Send the updatedAt of an earlier answer',
      ja: '前回の updatedAt を指定してください',
    });
  }
  return time;
}

/** The two calls that every phone repeats, answered from memory until the counter moves. */
export function syncRoutes(app: FastifyInstance, {db}: TownData) {
  const countMiss = app.createRateLimit({max: perMinute.uncachedSyncs});
  const kept = new LRUCache<number, PreparedAnswer>({
    max: 1000,
    maxSize: KEPT_BYTES,
    sizeCalculation: answer => answer.size,
    ttl: KEPT_MS,
    ttlResolution: 1000,
  });
  let building = new Map<number, Promise<PreparedAnswer>>();
  let keptRevision = 0;

  const currentCounter = sharedRead(async () => {
    const counter = await readCounter(db.read);
    if (counter.revision !== keptRevision) {
      keptRevision = counter.revision;
      kept.clear();
      building = new Map();
    }
    return counter;
  });

  async function prepare(
    request: FastifyRequest,
    key: number,
    readJson: Work<string>,
  ) {
    const usage = await countMiss(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw tooManyRequests();
    }
    const builds = building;
    const build =
      builds.get(key) ??
      db
        .snapshot(readJson)
        .then(json => {
          const answer = new PreparedAnswer(json);
          if (builds === building) {
            kept.set(key, answer);
          }
          return answer;
        })
        .finally(() => builds.delete(key));
    builds.set(key, build);
    return build;
  }

  app.get<{Querystring: {since?: unknown}}>(
    '/content',
    async (request, reply) => {
      const asked = parseSince(request.query.since);
      const since = usableSince(asked, await currentCounter());
      const answer =
        kept.get(since) ??
        (await prepare(request, since, queries => bundleJson(queries, since)));
      return answer.send(request, reply);
    },
  );

  app.get('/pushes/recent', async (request, reply) => {
    await currentCounter();
    const answer =
      kept.get(PUSH_FEED) ?? (await prepare(request, PUSH_FEED, pushFeedJson));
    return answer.send(request, reply);
  });

  app.get('/health', async (_request, reply) => {
    await currentCounter();
    return reply.header('cache-control', 'no-store').send({status: 'ok'});
  });
}
