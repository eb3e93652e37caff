import { router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { memo, useState, type ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../../i18n';
import {
  Column,
  CONTROL_HEIGHT,
  defineStyles,
  getLinkProps,
  Icon,
  IconButton,
  MIN_TARGET_SIZE,
  RADII,
  Row,
  SPACING,
  Text,
  Touchable,
  useScaledWidth,
} from '../../ui';
import { useSyncStatus } from '../account';
import { MORE, MORE_GROUPS, NEW_MOVEMENT, SIDEBAR_DESTINATIONS, TABS, type Destination } from './destinations';
import { getSectionPath } from './navigation-routes';
import { QuickAddMenu } from './quick-add-menu';
import { SkipButton } from './skip-button';
import { useTranslate } from './translations';

const SIDEBAR_WIDTH = 232;

/** A section that the sidebar does not list belongs to More if More lists it, and otherwise to Home. */
function getSelectedPath(sectionPath: string): string {
  const isSection = ({ path }: Destination): boolean => path === sectionPath;
  if (SIDEBAR_DESTINATIONS.some(isSection)) return sectionPath;
  return MORE_GROUPS.flat().some(isSection) ? MORE.path : '/';
}

const SidebarLink = memo(function SidebarLink({
  destination,
  isSelected,
}: {
  destination: Destination;
  isSelected: boolean;
}): ReactNode {
  const styles = useStyles();
  const { path, icon, label } = destination;
  const color = isSelected ? 'tabBarIconSelected' : 'tabBarIcon';
  return (
    <Touchable
      {...getLinkProps(path)}
      aria-current={isSelected ? 'page' : undefined}
      feedback="tint"
      style={[styles.link, isSelected && styles.selectedLink]}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
      <Text variant="secondary" weight="semibold" color={color} style={styles.linkLabel}>
        {label[useLanguage()]}
      </Text>
    </Touchable>
  );
});

const SyncStatusLink = memo(function SyncStatusLink(): ReactNode {
  const styles = useStyles();
  const { icon, label, kind } = useSyncStatus();
  const color = kind === 'attention' ? 'tabBarWarning' : 'tabBarIcon';
  return (
    <Touchable {...getLinkProps('/settings/sync')} testID="sync-status" feedback="tint" style={styles.link}>
      <Icon name={icon} color={color} />
      <Text variant="footnote" color={color} style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
});

export function Sidebar(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const width = useScaledWidth(SIDEBAR_WIDTH);
  const selectedPath = getSelectedPath(useNavigationState(getSectionPath));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const addPath = TABS.find(({ path }) => path === selectedPath)?.addAction?.path ?? NEW_MOVEMENT.path;

  return (
    <Column
      role="navigation"
      aria-label={t('navigation')}
      gap="lg"
      style={[
        styles.sidebar,
        {
          width,
          marginLeft: insets.left + SPACING.md,
          marginTop: insets.top + SPACING.md,
          marginBottom: insets.bottom + SPACING.md,
        },
      ]}
    >
      {Platform.OS === 'web' && <SkipButton />}
      <Text variant="title" color="tabBarIconSelected" style={styles.name}>
        Libreta
      </Text>
      <Row style={styles.addButtons}>
        <Touchable
          testID="add-button"
          feedback="tint"
          containerStyle={styles.addSlot}
          style={styles.addButton}
          onPress={() => router.navigate(addPath)}
        >
          <Icon name="add" color="textOnBrand" />
          <Text variant="heading" color="textOnBrand">
            {t('record')}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-down"
          color="textOnBrand"
          label={t('recordAnything')}
          onPress={() => setIsMenuOpen(true)}
        />
      </Row>
      <ScrollView contentContainerStyle={styles.links}>
        {SIDEBAR_DESTINATIONS.map((destination) => (
          <SidebarLink
            key={destination.path}
            destination={destination}
            isSelected={destination.path === selectedPath}
          />
        ))}
      </ScrollView>
      <SyncStatusLink />
      {isMenuOpen && <QuickAddMenu onClose={() => setIsMenuOpen(false)} />}
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  sidebar: {
    marginRight: SPACING.md,
    padding: 14,
    paddingTop: SPACING.xl,
    borderRadius: RADII.sheet,
    backgroundColor: colors.tabBarBackground,
  },
  name: { paddingLeft: 14 },
  addButtons: { paddingRight: SPACING.sm, borderRadius: RADII.pill, backgroundColor: colors.brandFill },
  addSlot: { flex: 1 },
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: 14,
    borderRadius: RADII.pill,
  },
  links: { gap: SPACING.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
  selectedLink: { backgroundColor: colors.tabBarSelected },
  linkLabel: { flex: 1 },
}));
