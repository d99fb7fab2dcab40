import type {Session, SignIn} from '@town-guide/core/schemas/editor';
import type {ErrorAnswer} from '@town-guide/core/schemas/editorApi';
import {isAxiosError, type AxiosInstance, type AxiosRequestConfig} from 'axios';
import {i18n} from '../../locales';
import type {TokenStore} from '../keychain/types';

/** Long enough for a large town's list on a slow line. */
const TIMEOUT_MS = 30_000;

export type SignInReason = 'signedOut' | 'expired' | 'forbidden';

/** Why something was not done, in the reader's language. `status` is the server's, if it answered. */
export type Failure = ErrorAnswer & {status?: number};

export function failureOf(error: unknown): Failure {
  if (!isAxiosError<Partial<ErrorAnswer> | null>(error)) {
    return {message: error instanceof Error ? error.message : String(error)};
  }
  if (!error.response) {
    return {message: i18n.t('editor.unreachable')};
  }
  const {status, data} = error.response;
  // A proxy in front of the server answers with a page of its own.
  const message = data?.message ?? i18n.t('editor.serverTrouble', {status});
  return {status, message, fields: data?.fields};
}

export type EditorSession = ReturnType<typeof createEditorSession>;

export function createEditorSession(
  http: AxiosInstance,
  tokens: TokenStore,
  onSignInNeeded: (reason: SignInReason) => void,
) {
  async function call<Answer>(request: AxiosRequestConfig) {
    const token = await tokens.read();
    if (!token) {
      onSignInNeeded('signedOut');
      throw new Error(i18n.t('editor.signIn.repeat'));
    }
    try {
      const headers = {...request.headers, Authorization: `Bearer ${token}`};
      const answer = await http.request<Answer>({
        timeout: TIMEOUT_MS,
        ...request,
        headers,
      });
      return answer.data;
    } catch (error) {
      const {status} = failureOf(error);
      if (status !== 401 && status !== 403) {
        throw error;
      }
      // A late refusal of an old token must not end the session that replaced it.
      if ((await tokens.read()) === token) {
        await tokens.clear();
        onSignInNeeded(status === 401 ? 'expired' : 'forbidden');
      }
      throw new Error(i18n.t('editor.signIn.repeat'));
    }
  }

  return {
    call,
    async signIn(credentials: SignIn) {
      const {data} = await http.post<Session>('/sessions', credentials);
      await tokens.write(data.token);
    },
    /** The token leaves this device even when the server cannot be told. */
    async signOut() {
      await call({method: 'DELETE', url: '/sessions'}).catch(() => {});
      await tokens.clear();
    },
  };
}
