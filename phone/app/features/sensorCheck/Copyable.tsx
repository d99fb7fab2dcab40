import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useHandoff} from '../../parts/handoff/useHandoff';
import {AppText} from '../../ui/AppText';
import {IconButton} from '../../ui/IconButton';

/** A value to paste into the editor's form. */
export function Copyable({value}: {value: string}) {
  const {t} = useTranslation();
  const {copy} = useHandoff();
  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="copy-outline"
        label={t('sensorCheck.copy', {value})}
        onPress={() => void copy(value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  value: {flex: 1},
});
