import type {RallyProgress} from '@town-guide/core/stamps/progress';
import {textIn} from '@town-guide/core/text/language';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectItem} from '../../state/content/selectors';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {selectDistanceTo} from '../../state/sensors/position';

export type Slot = RallyProgress['slots'][number];

/** A square's spot, and the distance to it while its stamp can be had. A stamp outlives its spot. */
export function useSlotSpot({spotId, stamp}: Slot, isActive: boolean) {
  const {t} = useTranslation();
  const language = useLanguage();
  const spot = useAppSelector(state => selectItem(state, 'spots', spotId));
  const distance = useAppSelector(state =>
    isActive && !stamp && spot ? selectDistanceTo(state, spot) : null,
  );
  const name = spot ? textIn(language, spot, 'name') : t('rally.formerSpot');
  const look = useMemo(
    () => spot ?? {id: spotId, name, category: 'sightseeing' as const},
    [name, spot, spotId],
  );
  return {spot, look, name, distance};
}
