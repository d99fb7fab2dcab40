import {useFocusEffect} from '@react-navigation/native';
import {isWebLink} from '@town-guide/core/schemas/fields';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import {absoluteUrl} from '../../config/settings';
import {ContentScreen} from '../../parts/ContentScreen';
import {useHandoff} from '../../parts/handoff/useHandoff';
import {syncContent} from '../../state/content/sync';
import {useAppDispatch, useAppSelector, useTown} from '../../state/hooks';
import {colors, space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {IconButton} from '../../ui/IconButton';
import {Screen, ScrollColumn} from '../../ui/Screen';
import {showToast} from '../../ui/Toasts';
import {PageView} from './PageView';
import type {PageControls, Whereabouts} from './types';
import {useHistoryRepair} from './useHistoryRepair';

export function WebsiteScreen() {
  const {t} = useTranslation();
  const {websiteUrl} = useTown();
  const dispatch = useAppDispatch();
  // A browser's frame never says that it failed to load, so there a failed sync speaks for it.
  const online = useAppSelector(
    ({app, sync}) => app.online && !(Platform.OS === 'web' && sync.failed),
  );
  async function retry() {
    if (!(await dispatch(syncContent()))) {
      showToast(t('website.stillOffline'), 'info');
    }
  }
  useHistoryRepair();
  if (websiteUrl && online) {
    return <Browser key={websiteUrl} home={absoluteUrl(websiteUrl)} />;
  }
  return (
    <ContentScreen title={t('website.title')}>
      <ScrollColumn>
        {online ? (
          <EmptyState icon="globe-outline" title={t('website.empty')} />
        ) : (
          <Trouble cause="offline" onRetry={retry} />
        )}
      </ScrollColumn>
    </ContentScreen>
  );
}

type TroubleProps = {cause: 'offline' | 'failed'; onRetry: () => void};

function Trouble({cause, onRetry}: TroubleProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t(`website.${cause}`)}
      hint={t('website.offlineHint')}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}

function Browser({home}: {home: string}) {
  const {t} = useTranslation();
  const {openLink} = useHandoff();
  const page = useRef<PageControls>(null);
  const [at, setAt] = useState<Whereabouts>({url: home, canGoBack: false});
  const [failed, setFailed] = useState(false);
  const isCramped = useTextScale() >= 1.5;
  const canGoBack = at.canGoBack && !failed;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !canGoBack) {
        return undefined;
      }
      const listening = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          page.current?.goBack();
          return true;
        },
      );
      return () => listening.remove();
    }, [canGoBack]),
  );

  const toBrowser = {
    icon: 'open-outline',
    label: t('website.openInBrowser'),
    onPress: () => openLink(isWebLink(at.url) ? at.url : home),
  } as const;
  const reload = () => (failed ? setFailed(false) : page.current?.reload());
  return (
    <Screen
      title={t('website.title')}
      footer={
        <View style={styles.controls}>
          <IconButton
            icon="arrow-back"
            label={t('website.previous')}
            color={canGoBack ? colors.title : colors.outline}
            disabled={!canGoBack}
            onPress={() => page.current?.goBack()}
          />
          <IconButton
            icon="reload"
            label={t('website.reload')}
            onPress={reload}
          />
          {isCramped ? (
            <IconButton {...toBrowser} />
          ) : (
            <Button {...toBrowser} look="plain" style={styles.open} />
          )}
        </View>
      }>
      {failed ? (
        <ScrollColumn>
          <Trouble cause="failed" onRetry={reload} />
        </ScrollColumn>
      ) : (
        <PageView
          ref={page}
          url={home}
          title={t('website.title')}
          onMoved={setAt}
          onFailed={() => setFailed(true)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: space.xs,
  },
  open: {flex: 1, paddingHorizontal: space.s},
});
