import {Platform} from 'react-native';

/** A town sets these in `phone/.env`; Metro writes them into the bundle. */
export const settings = {
  serverUrl:
    Platform.OS === 'web'
      ? window.location.origin
      : (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, ''),
  hasMapsKey: Boolean(process.env.EXPO_PUBLIC_MAPS_KEY),
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || null,
};

/** Stored media is linked by path; anything else is already a full address. */
export const absoluteUrl = (url: string) =>
  url.startsWith('/') ? settings.serverUrl + url : url;
