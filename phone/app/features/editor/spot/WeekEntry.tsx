import {shiftDay} from '@town-guide/core/time/townTime';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDates} from '../../../state/hooks';
import {space} from '../../../styles/tokens';
import {useTextScale} from '../../../styles/typography';
import {AppText} from '../../../ui/AppText';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {ChipsEntry} from '../form/ChipsEntry';
import {punctuationKeyboard, TextEntry} from '../form/TextEntry';
import {holidayModes, type ScheduleDraft} from './scheduleDraft';

const A_SUNDAY = '2023-01-01';
const MONDAY = 1;
const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function WeekEntry() {
  const {t} = useTranslation();
  const dates = useDates();
  const hasRoom = useTextScale() < 1.5;
  const {control, setValue, getValues, formState} =
    useFormContext<ScheduleDraft>();
  const [holidayMode, source] = useWatch({
    control,
    name: ['holidayMode', 'source'],
  });
  const nameOf = (weekday: number) =>
    dates.day(shiftDay(A_SUNDAY, weekday), 'weekday');
  const options = {shouldDirty: true, shouldValidate: formState.isSubmitted};

  function copyMonday() {
    const hours = getValues(`days.${MONDAY}`);
    FROM_MONDAY.forEach(day => setValue(`days.${day}`, hours, options));
  }

  const otherRules = [
    ...(source?.monthlyClosings ?? []).map(({week, weekday}) =>
      t('editorPlace.hours.monthly', {week, weekday: nameOf(weekday)}),
    ),
    ...(source?.holidayRule
      ? [t(`editorPlace.hours.rules.${source.holidayRule}`)]
      : []),
  ];
  const dropOtherRules = () =>
    setValue(
      'source',
      source && {...source, monthlyClosings: undefined, holidayRule: undefined},
      options,
    );

  return (
    <>
      <AppText variant="caption">{t('editorPlace.hours.weekHint')}</AppText>
      <View style={styles.week}>
        {FROM_MONDAY.map(day => (
          <TextEntry
            key={day}
            control={control}
            name={`days.${day}`}
            label={nameOf(day)}
            labelBeside={hasRoom}
            placeholder={t('editorPlace.hours.closed')}
            {...punctuationKeyboard}
          />
        ))}
      </View>
      <Button
        look="quiet"
        icon="copy-outline"
        label={t('editorPlace.hours.copyMonday')}
        onPress={copyMonday}
      />
      <ChipsEntry
        control={control}
        name="holidayMode"
        label={t('editorPlace.hours.holidays')}
        options={holidayModes}
        labelOf={mode => t(`editorPlace.hours.holidayModes.${mode}`)}
      />
      {holidayMode === 'own' && (
        <TextEntry
          control={control}
          name="holidayHours"
          label={t('editorPlace.hours.holidayHours')}
          {...punctuationKeyboard}
        />
      )}
      <TextEntry
        control={control}
        name="breaks"
        label={t('editorPlace.hours.breaks')}
        hint={t('editorPlace.hours.breaksHint')}
        {...punctuationKeyboard}
      />
      {otherRules.length > 0 && (
        <Banner
          tone="neutral"
          icon="calendar-outline"
          message={otherRules.join('\n')}
          action={{
            label: t('editorPlace.hours.dropRules'),
            onPress: dropOtherRules,
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  week: {gap: space.s},
});
