import {negotiate} from '@fastify/accept-negotiator';
import type {Language} from '@town-guide/core/text/language';
import type {FastifyRequest} from 'fastify';

/** The reader's language by Accept-Language, where `ja-JP` counts as `ja`. */
export function languageOf(
  request: FastifyRequest,
  otherwise: Language = 'en',
): Language {
  const accepted = request.headers['accept-language'] ?? '';
  const plain = accepted.toLowerCase().replace(/-[\w-]+|\*/g, '');
  const order: Language[] = otherwise === 'en' ? ['en', 'ja'] : ['ja', 'en'];
  return negotiate(plain, order) ?? otherwise;
}
