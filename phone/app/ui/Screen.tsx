import {useNavigation} from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  type ComponentProps,
  type ReactNode,
} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, COLUMN_WIDTH, space} from '../styles/tokens';
import {TopBar, type TopBarProps} from './TopBar';

/** What every screen shows along its bottom edge, such as the way back to a walk. */
export const ScreenBarContext = createContext<ReactNode>(null);

type Props = TopBarProps & {
  children: ReactNode;
  /** `grey` goes under white panels. */
  ground?: 'white' | 'grey';
  /** Stays in reach below the content: the screen's main action. */
  footer?: ReactNode;
};

/** The frame of every screen. It does not scroll: put a `ScrollColumn`, a list or a map inside. */
export function Screen({children, ground = 'white', footer, ...topBar}: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = navigation.getState()?.type === 'tab';
  const {title} = topBar;
  useEffect(() => navigation.setOptions({title}), [navigation, title]);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
          !isTab && {paddingBottom: insets.bottom},
        ]}>
        <TopBar {...topBar} />
        <View role="main" style={styles.fill}>
          <View style={[styles.fill, ground === 'grey' && styles.grey]}>
            {children}
          </View>
          {use(ScreenBarContext)}
          {footer ? (
            <View style={styles.footer}>
              <View style={[columnStyle, styles.footerContent]}>{footer}</View>
            </View>
          ) : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Centres content in a wide window. */
export const columnStyle = {
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  alignSelf: 'center',
} as const;

export function ScrollColumn({
  contentContainerStyle,
  ...rest
}: ComponentProps<typeof ScrollView>) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[
        columnStyle,
        styles.column,
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.white},
  fill: {flex: 1},
  grey: {backgroundColor: colors.ground},
  column: {gap: space.l, padding: space.l},
  footer: {borderTopWidth: 1, borderTopColor: colors.rule},
  footerContent: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
});
