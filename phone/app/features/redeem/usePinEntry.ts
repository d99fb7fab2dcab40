import {lockLeftMs, PIN_TRIES} from '@town-guide/core/redemption/pinLock';
import {staffPin} from '@town-guide/core/schemas/fields';
import {describeFields} from '@town-guide/core/schemas/messages';
import {useEffect, useState} from 'react';
import {clockTicked} from '../../state/app';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {redeem, type Claim} from '../../state/redemptions/redeem';
import {useBothLanguages} from './useBothLanguages';

/** Counts down while the screen is locked. */
function useLockSeconds() {
  const dispatch = useAppDispatch();
  const lock = useAppSelector(state => state.pinLock);
  const [, setTicks] = useState(0);
  useEffect(() => {
    if (lock.lockedAt === null) {
      return undefined;
    }
    const timer = setInterval(() => {
      setTicks(ticks => ticks + 1);
      if (lockLeftMs(lock, Date.now()) === 0) {
        dispatch(clockTicked(Date.now()));
      }
    }, 1000);
    return () => clearInterval(timer);
  }, [dispatch, lock]);
  return Math.ceil(lockLeftMs(lock, Date.now()) / 1000);
}

export function usePinEntry(claim: Claim, onRedeemed: () => void) {
  const dispatch = useAppDispatch();
  const both = useBothLanguages();
  const misses = useAppSelector(state => state.pinLock.misses);
  const lockSeconds = useLockSeconds();
  const [pin, setPin] = useState('');
  const [checking, setChecking] = useState(false);
  const [fault, setFault] = useState<'malformed' | 'wrongPin' | 'notSaved'>();
  const malformed = staffPin.safeParse(pin).error;

  async function submit() {
    // It cannot be the PIN, so it says nothing about the PIN and costs no try.
    if (malformed) {
      return setFault('malformed');
    }
    setChecking(true);
    const outcome = await dispatch(redeem(claim, pin)).finally(() =>
      setChecking(false),
    );
    if (outcome === 'refused') {
      return;
    }
    setPin('');
    if (outcome === 'redeemed') {
      onRedeemed();
    } else {
      setFault(outcome);
    }
  }

  function describeFault() {
    if (fault === 'malformed' && malformed) {
      return both(
        (_, language) => describeFields(malformed, language)[''] ?? '',
      );
    }
    if (fault === 'wrongPin' && misses > 0 && misses < PIN_TRIES) {
      return both(t => t('redeem.wrongPin', {left: PIN_TRIES - misses}));
    }
    return fault === 'notSaved' ? both(t => t('redeem.notSaved')) : undefined;
  }

  return {
    pin,
    type(typed: string) {
      setPin(typed);
      setFault(undefined);
    },
    submit,
    checking,
    error: describeFault(),
    lockSeconds,
  };
}
export type PinEntry = ReturnType<typeof usePinEntry>;
