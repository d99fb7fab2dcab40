import {
  profileSchema,
  redemptionSchema,
} from '@town-guide/core/schemas/visitor';
import type {FastifyInstance} from 'fastify';
import {digest} from '../../digest';
import {parseOrRefuse} from '../../refusal';
import type {TownData} from '../../townData';

const deviceSchema = profileSchema.pick({deviceId: true});

/** Each answers alike whether or not the record existed, so repeats are safe and nothing can be probed. */
export function visitorRoutes(app: FastifyInstance, {db}: TownData) {
  app.put('/profile', async (request, reply) => {
    const {deviceId, ...profile} = parseOrRefuse(profileSchema, request.body);
    const body = JSON.stringify(profile);
    await db.write(queries =>
      queries
        .insertInto('profiles')
        .values({deviceHash: digest(deviceId), body})
        .onConflict(conflict =>
          conflict.column('deviceHash').doUpdateSet({body}),
        )
        .execute(),
    );
    return reply.code(204).send();
  });

  app.delete('/profile', async (request, reply) => {
    const {deviceId} = parseOrRefuse(deviceSchema, request.body ?? {});
    await db.write(queries =>
      queries
        .deleteFrom('profiles')
        .where('deviceHash', '=', digest(deviceId))
        .execute(),
    );
    return reply.code(204).send();
  });

  // Dates and the item are not checked: it happened at a counter, maybe days ago and offline.
  app.post('/redemptions', async (request, reply) => {
    const redemption = parseOrRefuse(redemptionSchema, request.body);
    await db.write(queries =>
      queries
        .insertInto('redemptions')
        .values(redemption)
        .onConflict(conflict => conflict.doNothing())
        .execute(),
    );
    return reply.code(204).send();
  });
}
