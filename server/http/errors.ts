import {limits} from '@town-guide/core/limits';
import type {ErrorAnswer} from '@town-guide/core/schemas/editorApi';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {Refusal, tooLarge} from '../refusal';
import {storageFault} from '../storageFaults';
import {languageOf} from './language';

const serverFault = new Refusal(500, {
  en: 'The server failed. Try again shortly.',
  ja: 'サーバーでエラーが発生しました。しばらくしてからお試しください。',
});

function refusalFor(error: FastifyError | Refusal) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return tooLarge({en: 'A JSON body', ja: '送信内容'}, limits.jsonBytes);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, {
      en: error.message,
      ja: `リクエストが正しくありません（${error.message}）`,
    });
  }
  return storageFault(error) ?? serverFault;
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const {status, wording, fields} = refusalFor(error);
  if (status >= 500) {
    // The route and the stack only: headers, bodies and a database error's detail can hold secrets.
    console.error(
      `${new Date().toISOString()} ${request.method} ${request.routeOptions.url}: ${error.stack}`,
    );
  }
  // A client does not read the answer while the rest of its upload is stuck.
  request.raw.unpipe().resume();
  const language = languageOf(request);
  const answer: ErrorAnswer = {
    message: wording[language],
    fields: fields?.[language],
  };
  void reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(answer);
}
