import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../../styles/tokens';
import {IconButton} from '../../../ui/IconButton';
import {FailureBanner} from '../shared/FailureBanner';
import {Progress} from '../shared/Progress';
import type {useUploads} from './useUploads';

export function UploadRows({
  uploads,
  retry,
  giveUp,
  failure,
}: ReturnType<typeof useUploads>) {
  const {t} = useTranslation();
  return (
    <>
      {uploads.map(upload => (
        <View key={upload.key} style={styles.row}>
          <View style={styles.status}>
            {upload.failure ? (
              <FailureBanner
                failure={{
                  message: `${upload.file.name}: ${upload.failure.message}`,
                }}
                action={{
                  label: t('common.retry'),
                  onPress: () => retry(upload),
                }}
              />
            ) : (
              <Progress label={upload.file.name} share={upload.share} />
            )}
          </View>
          <IconButton
            icon="close"
            color={colors.body}
            label={t('editor.removeNamed', {name: upload.file.name})}
            onPress={() => giveUp(upload)}
          />
        </View>
      ))}
      <FailureBanner failure={failure} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  status: {flex: 1},
});
