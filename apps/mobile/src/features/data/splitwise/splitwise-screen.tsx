import { CURRENCIES } from '@libreta/domain';
import { readSplitwiseExport, type DateOrder } from '@libreta/domain/import';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { pickFile } from '../../../platform/files';
import { usePreferences } from '../../../state';
import { Button, EmptyState, ListGroup, Notice, Screen } from '../../../ui';
import { runInTimeSlices } from '../event-loop';
import { FileRow } from '../file-row';
import { OperationStatus } from '../operation-status';
import { DateOrderQuestion } from '../questions';
import { readWorksheets, SPREADSHEET_EXTENSIONS } from '../read-file';
import { RowErrors } from '../row-errors';
import { useTranslate as useDataTranslate } from '../translations';
import { useOperation } from '../use-operation';
import { SplitwiseForm, type SplitwiseSource } from './splitwise-form';
import { useTranslate } from './translations';

export function SplitwiseScreen(): ReactNode {
  const t = useTranslate();
  const tData = useDataTranslate();
  const { timeZone } = usePreferences();
  const operation = useOperation();
  const [source, setSource] = useState<SplitwiseSource | null>(null);

  const chooseFile = (): void =>
    operation.startOperation('read', async () => {
      const file = await pickFile(SPREADSHEET_EXTENSIONS);
      if (!file) return;
      setSource(null);
      const [{ table }] = await readWorksheets(file);
      const content = await runInTimeSlices(readSplitwiseExport(table, { timeZone }));
      setSource({ ...content, table, groupId: randomUUID(), fileName: file.name });
    });

  if (!source) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon="people-outline" title={t('introTitle')} message={t('introMessage')}>
          <OperationStatus {...operation} />
          <Button label={tData('chooseFile')} isBusy={operation.runningName !== null} onPress={chooseFile} />
        </EmptyState>
      </Screen>
    );
  }

  const changeDateOrder = (dateOrder: DateOrder | undefined): void =>
    operation.startOperation('read', async () => {
      const content = await runInTimeSlices(readSplitwiseExport(source.table, { timeZone, dateOrder }));
      setSource({ ...source, ...content, dateOrder });
    });
  const fileCurrencies = [...new Set(source.rows.map(({ currency }) => currency))];
  const groupCurrencies = CURRENCIES.filter((currency) => fileCurrencies.includes(currency));
  const refusal =
    fileCurrencies.length > 0 ? t('unsupportedCurrencies', { codes: fileCurrencies.join(', ') }) : t('noRows');

  return (
    <Screen title={t('title')}>
      <ListGroup>
        <FileRow fileName={source.fileName} onChangeFile={chooseFile} />
      </ListGroup>
      <DateOrderQuestion ambiguousDate={source.ambiguousDate} value={source.dateOrder} onChange={changeDateOrder} />
      {groupCurrencies.length > 0 ? (
        <SplitwiseForm key={source.groupId} source={source} currencies={groupCurrencies} />
      ) : (
        <>
          <Notice tone="warning" message={refusal} />
          <RowErrors errors={source.errors} table={source.table} />
        </>
      )}
    </Screen>
  );
}
