import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';
import type {TabRoutes} from '../config/routes';
import {fonts} from '../styles/fonts';
import {colors, space} from '../styles/tokens';
import {Icon} from '../ui/Icon';
import {columnStyle} from '../ui/Screen';
import {Touchable} from '../ui/Touchable';

const icons = {
  Courses: 'footsteps',
  Map: 'map',
  Home: 'home',
  Rally: 'ribbon',
  Settings: 'settings',
} as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  return (
    <View
      role="navigation"
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={[columnStyle, styles.tabs]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const active = index === state.index;
          const onPress = () => {
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={onPress}
              style={styles.tab}>
              <Icon
                name={active ? icons[name] : `${icons[name]}-outline`}
                color={active ? colors.accent : colors.title}
              />
              {/* Five labels cannot grow and still fit; the system's own tab bars hold theirs too. */}
              <Text
                allowFontScaling={false}
                style={[styles.label, active && styles.activeLabel]}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.white,
  },
  tabs: {flexDirection: 'row'},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.s},
  label: {...fonts.regular, fontSize: 12, lineHeight: 16, color: colors.title},
  activeLabel: {...fonts.bold, color: colors.accentText},
});
