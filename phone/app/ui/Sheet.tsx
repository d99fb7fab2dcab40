import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, COLUMN_WIDTH, radii, space} from '../styles/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {SlideUp} from './SlideUp';

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Turn off when the content is a list that scrolls by itself. */
  scroll?: boolean;
};

/** Open for as long as it is mounted. */
export function Sheet({title, onClose, children, scroll = true}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.veil}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.outside}
        />
        <SlideUp style={[styles.sheet, {paddingBottom: insets.bottom}]}>
          <View style={styles.top}>
            <AppText
              variant="heading"
              role="heading"
              aria-level={2}
              numberOfLines={3}
              style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </SlideUp>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  veil: {flex: 1, backgroundColor: colors.veil},
  outside: {flex: 1},
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '88%',
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.s,
    paddingLeft: space.l,
  },
  title: {flex: 1},
  content: {gap: space.m, padding: space.l, paddingTop: 0},
});
