import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BatteryWarning} from '../../parts/BackgroundOffer';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {sensorsChosen} from '../../state/sensors/choices';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Overlay} from '../../ui/Overlay';
import {columnStyle, ScrollColumn} from '../../ui/Screen';
import {PermissionRow} from './PermissionRow';
import {SampleStamps} from './SampleStamps';

function Welcome() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {top, bottom} = useSafeAreaInsets();
  const hasLocation = useAppSelector(
    state => state.permissions?.location === 'granted',
  );
  const finish = () => void dispatch(sensorsChosen({welcomed: true}));
  return (
    <Overlay aria-label={t('welcome.title')} onRequestClose={finish}>
      <View style={[styles.page, {paddingTop: top, paddingBottom: bottom}]}>
        <ScrollColumn
          style={styles.scroller}
          contentContainerStyle={styles.content}>
          <SampleStamps />
          <View style={styles.intro}>
            <AppText variant="title" center role="heading" aria-level={1}>
              {t('welcome.title')}
            </AppText>
            <AppText variant="detail" center>
              {t('welcome.intro')}
            </AppText>
          </View>
          <PermissionRow kind="location" icon="location-outline" />
          <PermissionRow kind="background" icon="moon-outline" />
          <BatteryWarning />
          <PermissionRow kind="bluetooth" icon="bluetooth-outline" />
          <PermissionRow kind="notifications" icon="notifications-outline" />
        </ScrollColumn>
        <View style={[columnStyle, styles.footer]}>
          <Button
            label={t(hasLocation ? 'welcome.start' : 'welcome.skip')}
            onPress={finish}
          />
        </View>
      </View>
    </Overlay>
  );
}

/** Covers Home until it has been passed once, so that a link to content still opens at once. */
export function FirstLaunch() {
  const welcomed = useAppSelector(state => state.sensorChoices.welcomed);
  return useIsFocused() && !welcomed ? <Welcome /> : null;
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.white},
  // The dialog hands it the focus on opening, which would draw a frame round the page.
  scroller: {outlineStyle: 'solid', outlineWidth: 0},
  content: {gap: space.xl},
  intro: {gap: space.xs},
  footer: {paddingHorizontal: space.l, paddingVertical: space.m},
});
