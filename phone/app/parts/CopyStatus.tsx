import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector, useDates} from '../state/hooks';
import {colors, space} from '../styles/tokens';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';

/** Says how old the local copy is whenever it could not be refreshed. */
export function CopyStatus() {
  const {t} = useTranslation();
  const dates = useDates();
  const online = useAppSelector(state => state.app.online);
  const failed = useAppSelector(state => state.sync.failed);
  const syncedAt = useAppSelector(
    ({content, lastSync}) => content && (lastSync ?? content.bundle.updatedAt),
  );
  if (syncedAt === null || (online && !failed)) {
    return null;
  }
  const time = dates.instant(syncedAt);
  return (
    <View role="status" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={14} color={colors.body} />
      <AppText variant="caption" color="body" style={styles.words}>
        {t(online ? 'common.lastUpdated' : 'common.offlineSince', {time})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    backgroundColor: colors.rule,
  },
  words: {flexShrink: 1},
});
