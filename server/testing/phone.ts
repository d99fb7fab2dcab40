import type {Content} from '@town-guide/core/schemas/content';
import {applyAnswer} from '@town-guide/core/sync/applyAnswer';
import {readAnswer} from '@town-guide/core/sync/readAnswer';

/** The copy a phone holds after one more sync, by the app's own rules. */
export const synced = async (
  source: {content(since?: string): Promise<unknown>},
  copy: Content | null = null,
) => applyAnswer(copy, await readAnswer(await source.content(copy?.updatedAt)));
