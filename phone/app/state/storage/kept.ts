import type {z} from 'zod';

/** How one slice of the state is stored on the device. */
export type Kept<Value = unknown> = {
  /** Rises when the stored shape changes, together with an entry in `upgrades`. */
  version: number;
  schema: z.ZodType<Value>;
  /** For each older version, the step to the next one. */
  upgrades?: Record<number, (older: unknown) => unknown>;
  /** `files` for what can outgrow a small value. */
  place?: 'values' | 'files';
  /** It can be fetched again, so an unreadable one is simply replaced. */
  refetchable?: boolean;
};

export type Opened =
  {outcome: 'whole'; value: unknown} | {outcome: 'damaged' | 'newer'};

export const seal = ({version}: Kept, value: unknown) =>
  JSON.stringify({version, value});

export function open(kept: Kept, text: string): Opened {
  try {
    let {version, value}: {version: number; value: unknown} = JSON.parse(text);
    if (version > kept.version) {
      return {outcome: 'newer'};
    }
    for (; version !== kept.version; version++) {
      const upgrade = kept.upgrades?.[version];
      if (!upgrade) {
        return {outcome: 'damaged'};
      }
      value = upgrade(value);
    }
    return {outcome: 'whole', value: kept.schema.parse(value)};
  } catch {
    return {outcome: 'damaged'};
  }
}
