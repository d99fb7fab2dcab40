import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {formatDay} from '../../locales/formats';
import {colors} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {IconButton} from '../../ui/IconButton';
import {Sheet} from '../../ui/Sheet';
import {inputBox} from '../../ui/TextField';
import {Touchable} from '../../ui/Touchable';
import type {DateInputProps} from './types';

type Mode = DateInputProps['mode'];

// The picker runs in UTC, so the phone's own zone and its summer time cannot shift what was chosen.
const toDate = (mode: Mode, value: string) =>
  new Date(mode === 'date' ? `${value}T12:00Z` : `2000-01-01T${value}Z`);
const fromDate = (mode: Mode, date: Date) =>
  mode === 'date'
    ? date.toISOString().slice(0, 10)
    : date.toISOString().slice(11, 16);

export function DateInput({
  label,
  mode,
  value,
  suggestion,
  refused,
  onChange,
}: DateInputProps) {
  const {t, i18n} = useTranslation();
  const language = i18n.language === 'ja' ? 'ja' : 'en';
  const [choice, setChoice] = useState<Date | null>(null);
  const shown =
    value && mode === 'date' ? formatDay(value, 'date', language) : value;
  const picker = {mode, timeZoneName: 'UTC'};

  function choose(date: Date) {
    setChoice(null);
    onChange(fromDate(mode, date));
  }

  function open() {
    const start = toDate(mode, value || suggestion);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...picker,
        value: start,
        is24Hour: true,
        onValueChange: (_, date) => choose(date),
      });
    } else {
      setChoice(start);
    }
  }

  return (
    <View style={[inputBox, styles.box, refused && styles.refused]}>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        style={styles.value}>
        <AppText color={shown ? 'title' : 'hint'}>
          {shown || t('editor.choose')}
        </AppText>
      </Touchable>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color={colors.hint}
          label={t('editor.removeNamed', {name: label})}
          onPress={() => onChange('')}
        />
      )}
      {choice && (
        <Sheet title={label} onClose={() => setChoice(null)}>
          <DateTimePicker
            {...picker}
            value={choice}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={language}
            themeVariant="light"
            accentColor={colors.accentText}
            onValueChange={(_, date) => setChoice(date)}
            style={styles.picker}
          />
          <Button label={t('editor.done')} onPress={() => choose(choice)} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {flexDirection: 'row', paddingVertical: 0, paddingRight: 0},
  refused: {borderColor: colors.danger},
  value: {flex: 1, justifyContent: 'center'},
  picker: {alignSelf: 'center'},
});
