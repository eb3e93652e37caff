import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, useState, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../i18n';
import { playHaptic } from '../../platform/haptics';
import { defineStyles, Icon, MIN_TARGET_SIZE, RADII, Row, SPACING, TAB_BAR_HEIGHT, Touchable } from '../../ui';
import { useSyncStatus } from '../account';
import { MORE, TABS, type Tab } from './destinations';
import { QuickAddMenu } from './quick-add-menu';
import { useTranslate } from './translations';

/** In a narrower window the full margins would leave each tab under `MIN_TARGET_SIZE`. */
const FULL_MARGIN_MIN_WIDTH = 336;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: Tab;
  isSelected: boolean;
  /** Adds a badge, and replaces the tab's label. */
  badgeLabel?: string;
}

const TabButton = memo(function TabButton({ tab, isSelected, badgeLabel, navigation }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const selectTab = (): void => {
    playHaptic('selection');
    navigation.navigate(tab.routeName);
  };
  return (
    <Touchable
      // iOS has no accessibility trait for the tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isSelected}
      aria-label={badgeLabel ?? tab.label[language]}
      containerStyle={styles.tabSlot}
      style={[styles.tab, isSelected && styles.selectedTab]}
      onPress={selectTab}
    >
      <Icon
        name={isSelected ? tab.icon : `${tab.icon}-outline`}
        size={24}
        color={isSelected ? 'tabBarIconSelected' : 'tabBarIcon'}
      />
      {Boolean(badgeLabel) && <View style={styles.badge} />}
    </Touchable>
  );
});

/** A phone has no sidebar to show the sync status, so a problem marks the tab that leads to it. */
function MoreTabButton(props: TabButtonProps): ReactNode {
  const t = useTranslate();
  return (
    <TabButton {...props} badgeLabel={useSyncStatus().kind === 'attention' ? t('moreWithSyncProblem') : undefined} />
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const language = useLanguage();
  const paddingHorizontal = useWindowDimensions().width < FULL_MARGIN_MIN_WIDTH ? SPACING.sm : SPACING.lg;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectedTab = TABS.find(({ routeName }) => routeName === state.routes[state.index]?.name);
  const addAction = selectedTab?.addAction;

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
          const Button = tab === MORE ? MoreTabButton : TabButton;
          return <Button key={tab.path} tab={tab} isSelected={tab === selectedTab} navigation={navigation} />;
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
  badge: {
    position: 'absolute',
    top: 6,
    left: '50%',
    marginLeft: SPACING.sm,
    width: 10,
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.tabBarWarning,
  },
  addButton: {
    width: TAB_BAR_HEIGHT,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.brandFill,
  },
}));
