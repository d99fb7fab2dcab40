import type {Point} from '@town-guide/core/geo/distance';
import type {Fix} from '@town-guide/core/geo/fix';
import {isAccurate} from '@town-guide/core/stamps/dwell';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../../state/hooks';
import {askPermission} from '../../../state/sensors/permissions';
import {selectPosition, useSensorNeed} from '../../../state/sensors/position';
import {Banner} from '../../../ui/Banner';
import {FailureBanner} from '../shared/FailureBanner';
import {isAt} from './positionDraft';

/** A receiver's first fixes are rough, so a good one is worth this wait. */
const PATIENCE_MS = 15_000;
/** An older fix may be from the last place that the editor visited. */
const FRESH_MS = 10_000;

export function useCurrentPosition(
  at: Point | null,
  moveTo: (point: Point) => void,
) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [since, setSince] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<Fix | 'denied' | 'notFound' | null>(
    null,
  );
  const busy = since !== null;

  useSensorNeed(busy ? 'map' : null);
  const fix = useAppSelector(state => {
    const latest = busy ? selectPosition(state) : null;
    return busy &&
      latest &&
      !latest.simulated &&
      latest.time >= since - FRESH_MS
      ? latest
      : null;
  });

  const settle = useEffectEvent(() => {
    setSince(null);
    setOutcome(fix ?? 'notFound');
    if (fix) {
      moveTo(fix);
    }
  });
  const isGood = fix !== null && isAccurate(fix);
  useEffect(() => {
    const timer = busy
      ? setTimeout(settle, isGood ? 0 : PATIENCE_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [busy, isGood]);

  async function take() {
    const granted = await dispatch(askPermission('location'));
    setOutcome(granted ? null : 'denied');
    setSince(granted ? Date.now() : null);
  }

  function statusOf(taken: Fix) {
    return isAccurate(taken) ? (
      <Banner
        tone="good"
        icon="checkmark-circle-outline"
        message={t('editorPlace.position.taken', {
          meters: Math.ceil(taken.accuracy),
        })}
      />
    ) : (
      <Banner
        icon="warning-outline"
        message={t('editorPlace.position.rough')}
      />
    );
  }
  const status =
    typeof outcome === 'string' ? (
      <FailureBanner
        failure={{message: t(`editorPlace.position.${outcome}`)}}
      />
    ) : (
      outcome && isAt(at, outcome) && statusOf(outcome)
    );

  return {take, busy, status};
}
