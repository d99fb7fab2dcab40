import {proposeStops} from '@town-guide/core/course/proposeStops';
import {formatDistance, hasPosition} from '@town-guide/core/geo/distance';
import type {Spot} from '@town-guide/core/schemas/spot';
import {nearestPass} from '@town-guide/core/walk/projection';
import {buildRoute} from '@town-guide/core/walk/route';
import {useMemo} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../ui/Button';
import {Panel} from '../../../ui/Card';
import {showToast} from '../../../ui/Toasts';
import {SpotsEntry, useSpotsById} from '../form/SpotsEntry';
import {useAsk} from '../shared/Questions';
import type {CourseDraft} from './courseModel';

/** Further than this, a stop is more likely a wrong choice than a short detour. */
const FAR_M = 150;

export function StopsPanel() {
  const {t} = useTranslation();
  const ask = useAsk();
  const {control, getValues, setValue} = useFormContext<CourseDraft>();
  const {routeLine} = useWatch({control, name: 'route'});
  const route = useMemo(() => buildRoute(routeLine), [routeLine]);
  const spots = useSpotsById();
  const title = t('editorPlace.course.stops');

  function warning(spot: Spot) {
    if (!hasPosition(spot)) {
      return t('editorPlace.course.unplaced');
    }
    const offset = route ? nearestPass(route, spot).offset : 0;
    return offset > FAR_M
      ? t('editorPlace.course.offLine', {distance: formatDistance(offset)})
      : undefined;
  }

  async function suggest() {
    const published = [...(spots?.values() ?? [])].filter(
      spot => spot.published,
    );
    const near = proposeStops(routeLine, published);
    if (near.length === 0) {
      return showToast(t('editorPlace.course.noneNear'), 'info');
    }
    const agreed =
      getValues('stopSpotIds').length === 0 ||
      (await ask({
        title: t('editorPlace.course.replaceTitle'),
        message: near.map(spot => spot.name).join(' → '),
        confirmLabel: t('editorPlace.course.replace'),
      }));
    if (agreed) {
      setValue(
        'stopSpotIds',
        near.map(spot => spot.id),
        {shouldDirty: true},
      );
    }
  }

  return (
    <Panel title={title}>
      <SpotsEntry
        control={control}
        name="stopSpotIds"
        label={title}
        warning={warning}>
        {route && spots && (
          <Button
            look="quiet"
            icon="sparkles-outline"
            label={t('editorPlace.course.suggest')}
            onPress={suggest}
          />
        )}
      </SpotsEntry>
    </Panel>
  );
}
