import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {colors, radii, shadows, space} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export function showToast(
  message: string,
  type: 'success' | 'error' | 'info' = 'success',
) {
  Toast.show({type, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}

const toastWith = (icon: IconName): ToastConfig[string] =>
  function ToastBody({text1, isVisible}) {
    return isVisible ? (
      <View role="status" style={styles.toast}>
        <Icon name={icon} color={colors.white} />
        <AppText variant="detail" color="white" bold style={styles.message}>
          {text1}
        </AppText>
      </View>
    ) : null;
  };

const config: ToastConfig = {
  success: toastWith('checkmark-circle'),
  error: toastWith('alert-circle'),
  info: toastWith('information-circle'),
};

export function Toasts() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 60} />;
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.floating,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radii.panel,
    backgroundColor: colors.title,
  },
  message: {flexShrink: 1},
});
