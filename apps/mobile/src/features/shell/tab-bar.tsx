import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useLanguage } from '../../i18n';
import { playHaptic } from '../../platform/haptics';
import { defineStyles, Icon, MIN_TARGET_SIZE, RADII, Row, SPACING, TAB_BAR_HEIGHT, Touchable } from '../../ui';
import { TABS } from './destinations';
import { QuickAddMenu } from './quick-add-menu';
import { useTranslate } from './translations';

/** In a narrower window the full margins would leave each tab under `MIN_TARGET_SIZE`. */
const FULL_MARGIN_MIN_WIDTH = 336;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const language = useLanguage();
  const paddingHorizontal = useWindowDimensions().width < FULL_MARGIN_MIN_WIDTH ? SPACING.sm : SPACING.lg;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectedTab = TABS.find(({ routeName }) => routeName === state.routes[state.index]?.name);
  const addAction = selectedTab?.addAction;

  const selectTab = (routeName: string): void => {
    playHaptic('selection');
    navigation.navigate(routeName);
  };
  const pressAdd = (path?: string): void => {
    playHaptic('impact');
    if (path) router.navigate(path);
    else setIsMenuOpen(true);
  };

  return (
    <Row
      role="navigation"
      aria-label={t('navigation')}
      gap="sm"
      style={[styles.container, { bottom: Math.max(insets.bottom, SPACING.lg), paddingHorizontal }]}
    >
      <Row role="tablist" style={styles.bar}>
        {TABS.map((tab) => {
          const isSelected = tab === selectedTab;
          return (
            <Touchable
              key={tab.path}
              // iOS has no accessibility trait for the tab role.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={isSelected}
              aria-label={tab.label[language]}
              containerStyle={styles.tabSlot}
              style={[styles.tab, isSelected && styles.selectedTab]}
              onPress={() => selectTab(tab.routeName)}
            >
              <Icon
                name={isSelected ? tab.icon : `${tab.icon}-outline`}
                size={24}
                color={isSelected ? 'tabBarIconSelected' : 'tabBarIcon'}
              />
            </Touchable>
          );
        })}
      </Row>
      <Touchable
        testID="add-button"
        aria-label={addAction?.label[language] ?? t('record')}
        style={styles.addButton}
        onPress={() => pressAdd(addAction?.path)}
        onLongPress={() => pressAdd()}
      >
        <Icon name="add" size={28} color="textOnBrand" />
      </Touchable>
      {isMenuOpen && <QuickAddMenu onClose={() => setIsMenuOpen(false)} />}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    pointerEvents: 'box-none',
  },
  bar: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: 7,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.tabBarSelected,
    backgroundColor: colors.tabBarBackground,
    boxShadow: '0 6px 16px #00000024',
  },
  tabSlot: { flex: 1 },
  tab: { height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  selectedTab: { backgroundColor: colors.tabBarSelected },
  addButton: {
    width: TAB_BAR_HEIGHT,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.brandFill,
  },
}));
