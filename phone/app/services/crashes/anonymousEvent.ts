import type {ErrorEvent} from '@sentry/react-native';

/** What an error's own words could give away: links, mail addresses, ids, coordinates, phone numbers and PINs. */
const TELLING =
  /\b[a-z]+:\/\/\S+|[^\s@]+@\S+|\b[\da-f]{16,}\b|\d+\.\d{3,}|\d[\d-]{4,}\d/gi;

const masked = (text: string | undefined) => text?.replace(TELLING, '[hidden]');

/** Only what is listed here leaves the phone, whatever a later Sentry adds to its events. */
export function anonymousEvent(event: ErrorEvent): ErrorEvent {
  const {type, event_id, timestamp, level, platform, sdk} = event;
  const {release, dist, environment, debug_meta} = event;
  return {
    ...{type, event_id, timestamp, level, platform, sdk},
    ...{release, dist, environment, debug_meta},
    message: masked(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(exception => ({
        type: exception.type,
        value: masked(exception.value),
        stacktrace: exception.stacktrace,
        mechanism: exception.mechanism,
      })),
    },
  };
}
