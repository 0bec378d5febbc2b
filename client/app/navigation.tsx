import type {
  BottomTabBarButtonProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { useWide } from '@/hooks/use-wide';
import { useTone } from '@/theme/accent';
import { colors, fonts, size, space } from '@/theme/tokens';

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.ground,
    border: colors.hairline,
  },
};

/** Each screen's address on the web, which is what survives a reload. */
export type Paths<Routes extends object> = LinkingOptions<Routes>['config'];

interface Props<Routes extends object> {
  paths: Paths<Routes>;
  children: ReactNode;
}

export function Navigation<Routes extends object>({
  paths,
  children,
}: Props<Routes>) {
  const { t } = useTranslation();
  return (
    <NavigationContainer<Routes>
      theme={theme}
      linking={{ prefixes: ['barbershop://'], config: paths }}
      documentTitle={{ formatter: () => t('appName') }}
    >
      {children}
    </NavigationContainer>
  );
}

export const stackOptions = { headerShown: false };

const TAB_BAR_HEIGHT = 64;

/** A sheet's main button lies over the tabs, so they need the guard against a second tap too. */
const guardedTab = ({
  ref: _ref,
  onPress,
  ...props
}: BottomTabBarButtonProps) => (
  <Touchable {...props} onPress={onPress as () => void} />
);

/** A bar at the bottom of a phone, and a rail on a wide screen. */
export function useTabOptions(
  railWidth: number = size.rail,
): BottomTabNavigationOptions {
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const { strong, tint } = useTone();
  return {
    headerShown: false,
    // A browser's tabs stay links.
    tabBarButton: Platform.OS === 'web' ? undefined : guardedTab,
    tabBarPosition: wide ? 'left' : 'bottom',
    tabBarVariant: wide ? 'material' : 'uikit',
    tabBarLabelPosition: 'below-icon',
    tabBarActiveTintColor: strong,
    tabBarInactiveTintColor: colors.secondary,
    tabBarActiveBackgroundColor: wide ? tint : undefined,
    tabBarLabelStyle: {
      fontFamily: fonts.medium,
      fontSize: 12,
      lineHeight: 16,
    },
    tabBarBadgeStyle: {
      top: -4,
      end: wide ? -12 : -8,
      fontFamily: fonts.bold,
      fontSize: 11,
      color: colors.title,
      backgroundColor: colors.badge,
    },
    tabBarStyle: wide
      ? {
          width: railWidth + insets.left,
          minWidth: 0,
          paddingStart: insets.left + space.xs,
          paddingEnd: space.xs,
        }
      : { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: space.xs },
  };
}

/** The props of one tab's screen. */
export const tab = <Name extends string, Component>(
  name: Name,
  component: Component,
  icon: IconName,
  title: string,
  badge?: { count: number; label: string },
) => ({
  name,
  component,
  options: {
    title,
    tabBarBadge: badge?.count,
    tabBarAccessibilityLabel: badge ? `${title}, ${badge.label}` : title,
    tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
  } satisfies BottomTabNavigationOptions,
});
