import {readAnswer} from '@town-guide/core/sync/readAnswer';
import type {AxiosInstance} from 'axios';

/** Screens stop waiting after the usual timeout, but a large town on a weak signal must still arrive. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

const letTouchesThrough = () =>
  new Promise<void>(resolve => setTimeout(resolve));

export async function fetchContent(http: AxiosInstance, since?: string) {
  const {data} = await http.get<unknown>('/content', {
    params: {since},
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return readAnswer(data, letTouchesThrough);
}
