import {perKind} from '@town-guide/core/schemas/content';
import {unnamedTown} from '@town-guide/core/schemas/town';
import {AxiosError} from 'axios';
import {hasNetwork} from './fakeNetwork';

/** An in-memory server behind axios. It can be set to delay, fail or answer 401. */
export class FakeBackend {
  delayMs = 0;
  /** `lostAnswer` does the work and then drops the connection. */
  trouble: null | 'unreachable' | 'lostAnswer' | 401 | 500 = null;
  requests = [];
  profiles = new Map();
  redemptions = new Map();
  pushes = [];

  private changes = 0;
  private content = {...perKind(() => []), town: unnamedTown, accessInfo: null};

  /** Keyed by method and path. Tests may add or replace routes. */
  routes = {
    'GET /content': ({params}) => {
      const updatedAt = new Date(this.changes).toISOString();
      const unchanged = {...perKind(() => []), town: null, accessInfo: null};
      const full = params?.since !== updatedAt;
      return {
        ...(full ? this.content : unchanged),
        updatedAt,
        full,
        removed: [],
      };
    },
    'PUT /profile': ({body}) => void this.profiles.set(body.deviceId, body),
    'DELETE /profile': ({body}) => void this.profiles.delete(body.deviceId),
    'POST /redemptions': ({body}) => void this.redemptions.set(body.id, body),
    'GET /pushes/recent': () => ({pushes: this.pushes}),
  };

  constructor(content = {}) {
    this.publish(content);
  }

  /** Replaces the lists it is given, and the given fields of the town. */
  publish({town = {}, ...lists}) {
    this.content = {
      ...this.content,
      ...lists,
      town: {...this.content.town, ...town},
    };
    this.changes++;
  }

  adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route,
      body,
      params: config.params,
      headers: config.headers,
    };
    this.requests.push(request);
    if (this.delayMs) {
      await new Promise(resolve =>
        setTimeout(resolve, Math.min(this.delayMs, config.timeout || Infinity)),
      );
    }
    const dropped = new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (
      !hasNetwork() ||
      this.trouble === 'unreachable' ||
      (config.timeout && this.delayMs > config.timeout)
    ) {
      throw dropped;
    }
    const status =
      typeof this.trouble === 'number'
        ? this.trouble
        : this.routes[route]
          ? 200
          : 404;
    const data =
      status === 200
        ? await this.routes[route](request)
        : {message: `Refused with ${status}`};
    const response = {
      status: data === undefined ? 204 : status,
      data,
      config,
      headers: {},
    };
    if (this.trouble === 'lostAnswer') {
      throw dropped;
    }
    if (!config.validateStatus(response.status)) {
      throw new AxiosError(
        data.message,
        'ERR_BAD_RESPONSE',
        config,
        null,
        response,
      );
    }
    return response;
  };
}
