import {parseSchedule} from '@town-guide/core/hours/parse/parseSchedule';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../ui/Banner';
import {Panel} from '../../../ui/Card';
import {SwitchEntry} from '../form/SwitchEntry';
import {fewLines, TextEntry} from '../form/TextEntry';
import {isSame} from '../form/model';
import {scheduleDraft, type ScheduleDraft} from './scheduleDraft';
import type {SpotDraft} from './spotModel';
import {WeekEntry} from './WeekEntry';

export function HoursPanel() {
  const {t} = useTranslation();
  const {control, setValue, formState} = useFormContext<SpotDraft>();
  const [hours, hasSchedule, source] = useWatch({
    control,
    name: ['hours', 'hasSchedule', 'source'],
  });
  const understood = parseSchedule({hours});
  const isReworded = hours !== formState.defaultValues?.hours;
  const offered =
    understood && (!hasSchedule || (isReworded && !isSame(understood, source)));

  function fill() {
    const filled = scheduleDraft(understood);
    for (const field of Object.keys(filled) as (keyof ScheduleDraft)[]) {
      setValue(field, filled[field], {shouldDirty: true});
    }
  }

  return (
    <Panel title={t('editorPlace.hours.title')}>
      <TextEntry
        control={control}
        name="hours"
        label={t('editorPlace.hours.text')}
        hint={t('editorPlace.hours.textHint')}
        {...fewLines}
      />
      {offered && (
        <Banner
          icon="calendar-outline"
          message={t('editorPlace.hours.understood')}
          action={{label: t('editorPlace.hours.fill'), onPress: fill}}
        />
      )}
      <SwitchEntry
        control={control}
        name="hasSchedule"
        label={t('editorPlace.hours.schedule')}
        hint={t('editorPlace.hours.scheduleHint')}
      />
      {hasSchedule && <WeekEntry />}
    </Panel>
  );
}
