import {formatBytes} from '@town-guide/core/pamphlets/pdfFile';
import type {Pamphlet} from '@town-guide/core/schemas/pamphlet';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {absoluteUrl} from '../../config/settings';
import {useHandoff} from '../../parts/handoff/useHandoff';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import type {PamphletCopy} from '../../state/pamphlets/selectors';
import {pdfForgotten} from '../../state/pamphlets/slices';
import {space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {ProgressBar} from '../../ui/ProgressBar';
import {ScrollColumn} from '../../ui/Screen';

type Props = {pamphlet: Pamphlet; copy: PamphletCopy};

/** Stands in for the pages while there is no file to read. */
export function DownloadState({pamphlet, copy: {name, file}}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {openLink} = useHandoff();
  const online = useAppSelector(state => state.app.online);
  if (!online) {
    return (
      <ScrollColumn>
        <EmptyState
          icon="cloud-offline-outline"
          title={t('pamphlets.offline')}
          hint={t('pamphlets.offlineHint')}
        />
      </ScrollColumn>
    );
  }
  if (file?.status === 'failed') {
    return (
      <ScrollColumn>
        <EmptyState
          icon="alert-circle-outline"
          title={t('pamphlets.failed')}
          hint={t('pamphlets.failedHint')}
          action={{
            label: t('common.retry'),
            onPress: () => dispatch(pdfForgotten(name)),
          }}
        />
        <Button
          look="quiet"
          label={t('website.openInBrowser')}
          onPress={() => openLink(absoluteUrl(pamphlet.pdfUrl))}
        />
      </ScrollColumn>
    );
  }
  const bytes = file?.status === 'downloading' ? file.bytes : 0;
  return <Progress bytes={bytes} total={pamphlet.sizeBytes} />;
}

function Progress({bytes, total}: {bytes: number; total: number}) {
  const {t} = useTranslation();
  return (
    <View style={styles.progress}>
      <AppText variant="label">{t('pamphlets.downloading')}</AppText>
      {total > 0 && (
        <ProgressBar label={t('pamphlets.downloading')} share={bytes / total} />
      )}
      <AppText variant="detail">
        {formatBytes(bytes)}
        {total > 0 && ` / ${formatBytes(total)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.xxl,
  },
});
