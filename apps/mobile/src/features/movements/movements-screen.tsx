import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useDateFormatter, useLanguage } from '../../i18n';
import { useToday } from '../../state';
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  UrlParameter,
  useDebouncedValue,
} from '../../ui';
import { DebtRow } from '../debts';
import { FilterBar } from './filter-bar';
import { FilterSummary } from './filter-summary';
import { EMPTY_FILTER, parseMovementFilter, type FilterParameters, type MovementFilter } from './movement-filter';
import { MovementRow } from './movement-row';
import { NoMovementsState } from './no-movements-state';
import { useTranslate } from './translations';
import { useLedgerEntries, type LedgerEntry } from './use-ledger-entries';

const SEARCH_DELAY_MS = 60;

function getEntryDate({ date }: LedgerEntry): string {
  return date;
}

interface MovementsScreenProps {
  /** A header action that applies to the movements on screen. */
  renderFilterAction: (filter: MovementFilter) => ReactNode;
}

export function MovementsScreen({ renderFilterAction }: MovementsScreenProps): ReactNode {
  const t = useTranslate();
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const urlFilter = parseMovementFilter(useLocalSearchParams());
  const [searchText, setSearchText] = useState(urlFilter.searchText ?? '');
  const parameters = { ...urlFilter, searchText: useDebouncedValue(searchText, SEARCH_DELAY_MS) };
  const filter = { ...parameters, language: useLanguage() };
  const changeFilter = (changedFields: FilterParameters): void => router.setParams({ ...changedFields });
  const resetFilter = (): void => {
    setSearchText('');
    changeFilter(EMPTY_FILTER);
  };

  return (
    <Screen
      title={t('title')}
      level="section"
      isScrollable={false}
      actions={
        <>
          {renderFilterAction(filter)}
          <IconButton icon="add" label={t('newMovement')} onPress={() => router.push('/movements/new')} />
        </>
      }
    >
      <UrlParameter name="searchText" value={searchText} />
      <PagedList
        query={useLedgerEntries(filter)}
        renderRow={(entry) =>
          'direction' in entry ? <DebtRow hasDirection debt={entry} /> : <MovementRow movement={entry} />
        }
        getSectionKey={getEntryDate}
        formatSectionTitle={(date) => formatDay(date, today, 'long')}
        header={
          <>
            <SearchField label={t('search')} value={searchText} onChange={setSearchText} />
            <FilterBar filter={filter} onChange={changeFilter} />
            <FilterSummary filter={filter} />
          </>
        }
        emptyState={
          Object.values(parameters).some(Boolean) ? (
            <EmptyState icon="search-outline" title={t('noMatchesTitle')} message={t('noMatchesMessage')}>
              <Button label={t('resetFilters')} variant="secondary" onPress={resetFilter} />
            </EmptyState>
          ) : (
            <NoMovementsState />
          )
        }
      />
    </Screen>
  );
}
