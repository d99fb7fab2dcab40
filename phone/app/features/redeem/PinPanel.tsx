import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../ui/AppText';
import {Panel} from '../../ui/Card';
import {TextField} from '../../ui/TextField';
import {useBothLanguages} from './useBothLanguages';
import type {PinEntry} from './usePinEntry';

const asClock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export function PinPanel({entry}: {entry: PinEntry}) {
  const {t} = useTranslation();
  const both = useBothLanguages();
  const locked = entry.lockSeconds > 0;
  return (
    <Panel>
      <AppText variant="detail">{t('redeem.handOver')}</AppText>
      <TextField
        label={both(say => say('redeem.pin'), ' / ')}
        value={entry.pin}
        onChangeText={entry.type}
        onSubmitEditing={entry.submit}
        error={entry.error}
        readOnly={locked}
        secureTextEntry
        inputMode="numeric"
        // No password manager on a visitor's phone may offer to keep the PIN.
        autoComplete="one-time-code"
        importantForAutofill="no"
        autoCorrect={false}
        style={styles.pin}
      />
      {locked && (
        <AppText variant="detail" color="danger" bold role="timer">
          {both(say =>
            say('redeem.locked', {time: asClock(entry.lockSeconds)}),
          )}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({pin: {letterSpacing: 6}});
