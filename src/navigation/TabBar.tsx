import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { moduleIcons } from '../constants/icons';
import {
  brandShadow,
  centeredColumn,
  fontScaleLimits,
  radii,
  sizes,
  spacing,
} from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import type { TabParams } from './types';

const ICON_SIZE = 24;
const RAISED_BUTTON_SIZE = 56;

const tabs = {
  HomeTab: { labelKey: 'home', icon: 'home' },
  CasesTab: { labelKey: 'cases', icon: moduleIcons.cases.icon },
  FlashTab: { labelKey: 'flash', icon: moduleIcons.flash.icon },
  SheetsTab: { labelKey: 'sheets', icon: moduleIcons.sheets.icon },
  QuizTab: { labelKey: 'quiz', icon: moduleIcons.quiz.icon },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(route: Route<string>, isSelected: boolean): void {
    // The selected tab's stack listens to this event and pops to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { labelKey, icon } = tabs[route.name as keyof TabParams];
          const label = t(`common.tabs.${labelKey}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'brand' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(route, isSelected)}
              style={styles.tab}
            >
              {route.name === 'FlashTab' ? (
                <View style={styles.raisedButton}>
                  <Icon name={icon} size={ICON_SIZE} color="onBrand" />
                </View>
              ) : (
                <Icon name={isSelected ? icon : `${icon}-outline`} size={ICON_SIZE} color={color} />
              )}
              <AppText
                variant="small"
                color={color}
                maxFontSizeMultiplier={fontScaleLimits.fixedArea}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...centeredColumn, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  raisedButton: {
    position: 'absolute',
    top: -sizes.raisedTabOverlap,
    width: RAISED_BUTTON_SIZE,
    height: RAISED_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: spacing.xs,
    borderRadius: radii.round,
    borderColor: colors.background,
    backgroundColor: colors.brandFill,
    boxShadow: brandShadow,
  },
}));
