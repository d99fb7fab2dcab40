import {pushSchema} from '@town-guide/core/schemas/push';
import {
  redemptionSchema,
  type Profile,
  type Redemption,
} from '@town-guide/core/schemas/visitor';
import type {AxiosInstance} from 'axios';
import {z} from 'zod';

// A captive portal answers 200 to anything. Only our server answers 204.
const confirmed = {validateStatus: (status: number) => status === 204};

export const putProfile = (http: AxiosInstance, profile: Profile) =>
  http.put('/profile', profile, confirmed);

export const deleteProfile = (http: AxiosInstance, deviceId: string) =>
  http.delete('/profile', {...confirmed, data: {deviceId}});

export const postRedemption = (http: AxiosInstance, redemption: Redemption) =>
  http.post('/redemptions', redemptionSchema.parse(redemption), confirmed);

const feedSchema = z.object({pushes: z.array(z.unknown())});

/** Newest first. A push that this release cannot read is left out. */
export async function fetchRecentPushes(http: AxiosInstance) {
  const {data} = await http.get<unknown>('/pushes/recent');
  return feedSchema
    .parse(data)
    .pushes.flatMap(push => pushSchema.safeParse(push).data ?? []);
}
