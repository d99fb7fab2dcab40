import {useEffect, useState, type ReactNode} from 'react';
import {
  AccessibilityInfo,
  Animated,
  Platform,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const RISE = 160;

/** A Modal's own slide would drag the veil up with the sheet. */
export function SlideUp({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  const [translateY] = useState(() => new Animated.Value(RISE));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(reduced =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: reduced ? 0 : 180,
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [translateY]);
  return (
    <Animated.View style={[style, {transform: [{translateY}]}]}>
      {children}
    </Animated.View>
  );
}
