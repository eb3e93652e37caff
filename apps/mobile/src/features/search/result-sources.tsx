import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../i18n';
import type { QueryResult } from '../../state';
import { DebtRow } from '../debts';
import { GroupMatchRow, useGroupMatches } from '../groups';
import { MovementRow, useMovementPages } from '../movements';
import { useNotePages } from '../notes';
import { TaskRow } from '../tasks';
import { RESULT_ID_PREFIX } from './keyboard.types';
import { NoteResultRow } from './note-result-row';
import { useDebtMatches, useTaskMatches } from './queries';

export const RESULT_KINDS = ['movements', 'debts', 'tasks', 'notes', 'groups'] as const;
export type ResultKind = (typeof RESULT_KINDS)[number];

export interface ResultSource<Item = { id: string }> {
  query: QueryResult<Item[]> & { fetchNextPage?: () => void };
  renderRow(this: void, item: Item): ReactNode;
}

function createSource<Item extends { id: string }>(
  query: ResultSource<Item>['query'],
  renderContent: (item: Item) => ReactNode,
): ResultSource<Item> {
  const renderRow = (item: Item): ReactNode => (
    <View key={item.id} id={RESULT_ID_PREFIX + item.id}>
      {renderContent(item)}
    </View>
  );
  return { query, renderRow };
}

/** Pairs each kind's matches for `searchText` with the row that its own feature draws. */
export function useResultSources(searchText: string): Record<ResultKind, ResultSource> {
  const language = useLanguage();
  return {
    movements: createSource(useMovementPages({ searchText, language }), (item) => (
      <MovementRow hasDate movement={item} />
    )),
    debts: createSource(useDebtMatches(searchText), (debt) => <DebtRow hasDirection debt={debt} />),
    tasks: createSource(useTaskMatches(searchText), (task) => <TaskRow hasDate task={task} />),
    notes: createSource(useNotePages({ folderId: null, searchText }), (note) => <NoteResultRow note={note} />),
    groups: createSource(useGroupMatches(searchText), (match) => <GroupMatchRow match={match} />),
  };
}
