import type {Reading} from '../form/model';

export type PinDraft = {staffPin: string};

const DIGITS = 6;

export function randomPin() {
  const draws = crypto.getRandomValues(new Uint32Array(DIGITS));
  return Array.from(draws, draw => draw % 10).join('');
}

/** A new item is offered a PIN. A stored one's is unknown, and stays while the field is blank. */
export const pinDraft = (stored: object | null): PinDraft => ({
  staffPin: stored ? '' : randomPin(),
});

export function pinInput(
  {staffPin}: PinDraft,
  {stored, complain}: Reading<object>,
) {
  if (!stored && !staffPin.trim()) {
    complain('staffPin', 'pin');
  }
  return staffPin;
}
