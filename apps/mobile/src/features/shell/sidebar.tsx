import { router, usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../../i18n';
import {
  Column,
  CONTROL_HEIGHT,
  defineStyles,
  Icon,
  IconButton,
  MIN_TARGET_SIZE,
  RADII,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../ui';
import { useSyncStatus } from '../account';
import { SIDEBAR_DESTINATIONS, TABS, type Destination } from './destinations';
import { QuickAddMenu } from './quick-add-menu';
import { useTranslate } from './translations';

function containsPath({ path }: Destination, pathname: string): boolean {
  return pathname === path || pathname.startsWith(`${path}/`);
}

function SidebarLink({ destination, isSelected }: { destination: Destination; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const { path, icon, label } = destination;
  const color = isSelected ? 'tabBarIconSelected' : 'tabBarIcon';
  return (
    <Touchable
      role="link"
      aria-current={isSelected ? 'page' : undefined}
      feedback="tint"
      style={[styles.link, isSelected && styles.selectedLink]}
      onPress={() => router.navigate(path)}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
      <Text variant="secondary" weight="semibold" color={color} style={styles.linkLabel}>
        {label[useLanguage()]}
      </Text>
    </Touchable>
  );
}

function SyncStatusLink(): ReactNode {
  const styles = useStyles();
  const { icon, label, kind } = useSyncStatus();
  const color = kind === 'attention' ? 'tabBarIconSelected' : 'tabBarIcon';
  return (
    <Touchable
      role="link"
      testID="sync-status"
      feedback="tint"
      style={styles.link}
      onPress={() => router.navigate('/settings/sync')}
    >
      <Icon name={icon} color={color} />
      <Text variant="footnote" color={color} style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Sidebar(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const addPath = TABS.find((tab) => containsPath(tab, pathname))?.addAction?.path ?? '/movements/new';

  return (
    <Column
      role="navigation"
      aria-label={t('navigation')}
      gap="lg"
      style={[styles.sidebar, { marginTop: insets.top + SPACING.md, marginBottom: insets.bottom + SPACING.md }]}
    >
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
            isSelected={containsPath(destination, pathname)}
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
    width: 232,
    marginHorizontal: SPACING.md,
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
