import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip, Column, defineStyles, getLinkProps, Row, Screen, SPACING, useIsWideLayout } from '../../ui';
import { useSyncStatus } from '../account';
import { UpdateNotice } from '../app-update';
import { BudgetAlerts } from '../budgets';
import { OpenGroupBalances } from '../groups';
import { SearchLink } from '../search';
import { TodayTasks } from '../tasks';
import { UpcomingSection } from '../upcoming';
import { DashboardHeader } from './dashboard-header';
import { MoneyLinks } from './money-links';
import { RecentMovements } from './recent-movements';
import { useTranslate } from './translations';

const MAX_WIDTH = 1_120;

/** A phone has no sidebar to show the sync status, so it appears here when it is not routine. */
function SyncStatusChip(): ReactNode {
  const { kind, icon, label } = useSyncStatus();
  if (kind !== 'offline' && kind !== 'attention') return null;
  return <Chip {...getLinkProps('/settings/sync')} icon={icon} label={label} />;
}

function PhoneContent(): ReactNode {
  return (
    <>
      <DashboardHeader />
      <SearchLink />
      <MoneyLinks />
      <SyncStatusChip />
      <TodayTasks />
      <BudgetAlerts />
      <UpcomingSection urgency="high" />
      <UpdateNotice />
      <RecentMovements />
      <OpenGroupBalances />
      <UpcomingSection urgency="low" />
    </>
  );
}

function WideContent(): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xxl" style={styles.columns}>
      <Column gap="xl" style={styles.mainColumn}>
        <DashboardHeader />
        <UpdateNotice />
        <RecentMovements />
      </Column>
      <Column gap="xl" style={styles.sideColumn}>
        <SearchLink />
        <TodayTasks />
        <UpcomingSection />
        <BudgetAlerts />
        <OpenGroupBalances />
      </Column>
    </Row>
  );
}

/** A component of its own, so that a change of focus renders nothing else. */
function HeaderStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="dark" />;
}

export function DashboardScreen(): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return (
    <>
      {!isWide && <HeaderStatusBar />}
      <View style={[{ height: useSafeAreaInsets().top }, !isWide && styles.statusBarBackground]} />
      <Screen title={useTranslate()('title')} level="tab" hasHeader={false} maxWidth={MAX_WIDTH}>
        {isWide ? <WideContent /> : <PhoneContent />}
      </Screen>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  statusBarBackground: { backgroundColor: colors.headerBackground },
  columns: { alignItems: 'flex-start', paddingTop: SPACING.xl },
  mainColumn: { flex: 3 },
  sideColumn: { flex: 2 },
}));
