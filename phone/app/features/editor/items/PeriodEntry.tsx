import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../ui/AppText';
import {DateEntry} from '../form/DateEntry';
import {useFormTools} from '../form/tools';
import {SideBySide} from '../shared/SideBySide';

type Props<Draft extends FieldValues> = {control: Control<Draft>} & Record<
  'first' | 'last',
  FieldPathByValue<Draft, string>
>;

export function PeriodEntry<Draft extends FieldValues>({
  control,
  first,
  last,
}: Props<Draft>) {
  const {t} = useTranslation();
  const {town} = useFormTools();
  return (
    <>
      <SideBySide narrowest={150}>
        <DateEntry
          control={control}
          name={first}
          label={t('editorForm.period.first')}
        />
        <DateEntry
          control={control}
          name={last}
          label={t('editorForm.period.last')}
        />
      </SideBySide>
      <AppText variant="caption">
        {t('editorForm.period.hint', {zone: town.timeZone})}
      </AppText>
    </>
  );
}
