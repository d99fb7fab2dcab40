import {Refusal} from '../refusal';

/** Requests a minute from one address, which at a festival may be a whole carrier's phones. */
export const perMinute = {
  visitorWrites: 12_000,
  sharePages: 12_000,
  /** Only those that are not already in memory. */
  uncachedSyncs: 12_000,
  editorCalls: 60_000,
  signIns: 300,
};

export const tooManyRequests = () =>
  new Refusal(429, {
    en: 'Too many requests from this address. Try again in a minute.',
    ja: 'アクセスが集中しています。1分後にお試しください。',
  });
