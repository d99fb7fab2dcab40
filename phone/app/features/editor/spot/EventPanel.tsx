import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../ui/AppText';
import {Panel} from '../../../ui/Card';
import {DateEntry} from '../form/DateEntry';
import {useFormTools} from '../form/tools';
import {SideBySide} from '../shared/SideBySide';
import type {SpotDraft} from './spotModel';

export function EventPanel() {
  const {t} = useTranslation();
  const {town} = useFormTools();
  const {control} = useFormContext<SpotDraft>();
  const [category, start, end] = useWatch({
    control,
    name: ['category', 'eventStart', 'eventEnd'],
  });
  // Dates that would be saved are never out of sight, whatever the category.
  if (
    category !== 'event' &&
    !(start.day || start.time || end.day || end.time)
  ) {
    return null;
  }
  return (
    <Panel title={t('editorPlace.event.title')}>
      {(['eventStart', 'eventEnd'] as const).map(edge => (
        <SideBySide key={edge} narrowest={150}>
          <DateEntry
            control={control}
            name={`${edge}.day`}
            label={t(`editorPlace.event.${edge}.day`)}
          />
          <DateEntry
            control={control}
            name={`${edge}.time`}
            mode="time"
            label={t(`editorPlace.event.${edge}.time`)}
          />
        </SideBySide>
      ))}
      <AppText variant="caption">
        {t('editorPlace.event.hint', {zone: town.timeZone})}
      </AppText>
    </Panel>
  );
}
