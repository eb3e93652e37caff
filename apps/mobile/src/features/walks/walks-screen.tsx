import type { ReactNode } from 'react';
import { capitalizeText, useDateFormatter } from '../../i18n';
import { PagedList, QueryView, Screen } from '../../ui';
import { LiveWalk } from './live-walk';
import { useActiveWalk, useDistanceByMonth, useWalkPages } from './queries';
import { StartPanel } from './start-panel';
import { useTranslate } from './translations';
import { useLocationAccess } from './use-location-access';
import { formatDistance, getWalkMonth } from './walk-format';
import { WalkRow } from './walk-row';

/** Holds the queries that change with every fix, so that the history below does not render with them. */
function RecorderPanel({ hasHistory }: { hasHistory: boolean | undefined }): ReactNode {
  const location = useLocationAccess();
  return (
    <QueryView query={useActiveWalk()}>
      {(walk) =>
        walk ? (
          <LiveWalk walk={walk} location={location} />
        ) : (
          hasHistory !== undefined && <StartPanel location={location} hasHistory={hasHistory} />
        )
      }
    </QueryView>
  );
}

export function WalksScreen(): ReactNode {
  const { formatDate } = useDateFormatter();
  const query = useWalkPages();
  const distanceByMonth = useDistanceByMonth().data;
  const formatMonthTitle = (month: string): string => {
    const name = capitalizeText(formatDate(`${month}-01`, 'monthYear'));
    const distanceM = distanceByMonth?.[month];
    return distanceM === undefined ? name : `${name} · ${formatDistance(distanceM)}`;
  };
  return (
    <Screen title={useTranslate()('title')} level="section" isScrollable={false}>
      <PagedList
        query={query}
        header={<RecorderPanel hasHistory={query.error ? true : query.data && query.data.length > 0} />}
        renderRow={(walk) => <WalkRow walk={walk} />}
        getSectionKey={getWalkMonth}
        formatSectionTitle={formatMonthTitle}
        // `StartPanel` draws the empty state, around its button.
        emptyState={<></>}
      />
    </Screen>
  );
}
