import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { haptics } from '@/src/hooks/common/haptics';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Icon, Text, Touchable } from '../common';

export const TAB_BAR_HEIGHT = 56;

const TABS = [
  { route: 'index', name: 'home', icon: 'home' },
  { route: 'ledger', name: 'ledger', icon: 'receipt' },
  { route: 'together', name: 'together', icon: 'heart' },
  { route: 'plan', name: 'plan', icon: 'pie-chart' },
  { route: 'me', name: 'me', icon: 'person' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => {
        const route = state.routes.find(({ name }) => name === tab.route);
        if (!route) return null;
        const chosen = route === state.routes[state.index];
        const color = chosen ? 'accent' : 'quiet';
        const open = () => {
          haptics.tick();
          // A tab's own stack hears this, and returns to its first screen.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!chosen) navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-selected={chosen}
            onPress={open}
            style={styles.tab}
          >
            <Icon name={chosen ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
            <Text
              variant="caption"
              weight={chosen ? 'semibold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={1.2}
            >
              {t(`common.tabs.${tab.name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center' },
}));
