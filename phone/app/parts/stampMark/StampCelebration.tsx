import type {Stamp} from '@town-guide/core/schemas/visitor';
import {stampKey} from '@town-guide/core/stamps/targets';
import {textIn} from '@town-guide/core/text/language';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {selectItem} from '../../state/content/selectors';
import {useAppDispatch, useAppSelector, useLanguage} from '../../state/hooks';
import {celebrationShown} from '../../state/stamps/celebration';
import {colors, radii, shadows, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {StampMark} from './StampMark';

const SHOWN_MS = 3000;

/** The stamp comes down on the paper. With reduced motion it is simply there. */
function usePress() {
  const [pressed] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(reduced =>
      Animated.timing(pressed, {
        toValue: 1,
        duration: reduced ? 0 : 520,
        easing: Easing.in(Easing.quad),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [pressed]);
  const scale = pressed.interpolate({
    inputRange: [0, 0.7, 1],
    outputRange: [2.2, 0.93, 1],
  });
  return {opacity: pressed, transform: [{scale}]};
}

function NewStamp({stamp}: {stamp: Stamp}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const press = usePress();
  const spot = useAppSelector(state =>
    selectItem(state, 'spots', stamp.spotId),
  );
  const name = spot ? textIn(language, spot, 'name') : '';
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('rally.collectedAt', {name}));
    const timer = setTimeout(() => dispatch(celebrationShown()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, name, t]);
  return (
    spot && (
      <View style={styles.card}>
        <Animated.View style={press}>
          <StampMark
            spot={spot}
            collectedAt={stamp.collectedAt}
            size={176}
            paper={colors.paper}
          />
        </Animated.View>
        <AppText variant="title" center>
          {t('rally.collected')}
        </AppText>
        <AppText variant="detail" center numberOfLines={2}>
          {name}
        </AppText>
      </View>
    )
  );
}

/** Shows each new stamp over whatever screen is open, and lets touches through. */
export function StampCelebration() {
  const stamp = useAppSelector(state => state.celebration[0]);
  return (
    stamp && (
      <View role="alert" style={styles.layer}>
        <NewStamp key={stampKey(stamp)} stamp={stamp} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.veil,
    pointerEvents: 'none',
  },
  card: {
    ...shadows.floating,
    width: 272,
    alignItems: 'center',
    gap: space.s,
    padding: space.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.paper,
  },
});
