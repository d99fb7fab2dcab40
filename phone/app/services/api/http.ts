import axios from 'axios';
import {settings} from '../../config/settings';
import {i18n} from '../../locales';

export const TIMEOUT_MS = 10_000;

export function createHttp() {
  const http = axios.create({baseURL: settings.serverUrl, timeout: TIMEOUT_MS});
  http.interceptors.request.use(request => {
    request.headers.set('Accept-Language', i18n.language);
    return request;
  });
  return http;
}
