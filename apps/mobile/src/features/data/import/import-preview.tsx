import {
  detectColumns,
  detectCurrency,
  hasRequiredColumns,
  listTitleRows,
  type Worksheet,
} from '@libreta/domain/import';
import { useState, type ReactNode } from 'react';
import { usePreferences } from '../../../state';
import { Button, ListGroup, Notice, SelectRow } from '../../../ui';
import { FileRow, type FileRowProps } from '../file-row';
import { OperationStatus } from '../operation-status';
import { RowErrors } from '../row-errors';
import { useTranslate as useDataTranslate } from '../translations';
import type { Operation } from '../use-operation';
import { ColumnSettings } from './column-settings';
import { FormatSettings } from './format-settings';
import { hasOpenQuestion, ImportQuestions } from './import-questions';
import type { ImportOptions, ImportPlan } from './plan-import';
import { PlannedMovements, PlanSummary } from './plan-summary';
import { useTranslate } from './translations';
import { useImportPlan } from './use-import-plan';

export interface ImportSource {
  importId: string;
  fileName: string;
  worksheets: [Worksheet, ...Worksheet[]];
}

interface ImportPreviewProps extends ImportSource, FileRowProps {
  operation: Omit<Operation, 'startOperation'>;
  onImport: (plan: ImportPlan) => void;
}

export function ImportPreview({
  importId,
  worksheets,
  operation,
  onImport,
  ...fileProps
}: ImportPreviewProps): ReactNode {
  const t = useTranslate();
  const tData = useDataTranslate();
  const { defaultCurrency, timeZone } = usePreferences();
  const createOptions = ({ name, table }: Worksheet): ImportOptions => {
    const columns = detectColumns(table);
    const currency = detectCurrency(listTitleRows(table, columns), name) ?? defaultCurrency;
    return { ...columns, importId, currency, timeZone, sourceNames: [fileProps.fileName, name] };
  };
  const [worksheet, setWorksheet] = useState(
    () => worksheets.find((candidate) => hasRequiredColumns(createOptions(candidate).columnIndexes)) ?? worksheets[0],
  );
  const [options, setOptions] = useState(() => createOptions(worksheet));
  const { plan, error, isCurrent, progress } = useImportPlan(worksheet.table, options);
  const isImporting = operation.runningName === 'import';
  const hasColumns = hasRequiredColumns(options.columnIndexes);

  const changeOptions = (changedOptions: Partial<ImportOptions>): void => {
    if (!isImporting) setOptions({ ...options, ...changedOptions });
  };
  const selectWorksheet = (index: number): void => {
    const selectedWorksheet = worksheets[index];
    if (!selectedWorksheet || isImporting) return;
    setWorksheet(selectedWorksheet);
    setOptions(createOptions(selectedWorksheet));
  };

  return (
    <>
      <ListGroup>
        <FileRow {...fileProps} />
        {worksheets.length > 1 && (
          <SelectRow
            label={t('worksheet')}
            options={worksheets.map(({ name }, index) => ({ value: index, label: name }))}
            value={worksheets.indexOf(worksheet)}
            onChange={selectWorksheet}
          />
        )}
      </ListGroup>
      {worksheets.length > 1 && <Notice message={t('severalWorksheets', { worksheetCount: worksheets.length })} />}
      {!hasColumns && <Notice tone="warning" message={t('columnsMissing')} />}
      {hasColumns && !plan && <OperationStatus progress={isCurrent ? null : progress} error={error} />}
      {hasColumns && plan && (
        <>
          <ImportQuestions plan={plan} options={options} onChange={changeOptions} />
          <PlanSummary plan={plan} includesDuplicates={options.includesDuplicates}>
            {plan.newMovements.length > 0 && (
              <Button
                label={
                  hasOpenQuestion(plan, options)
                    ? tData('answerFirst')
                    : t('importCount', { count: plan.newMovements.length })
                }
                disabled={!isCurrent || hasOpenQuestion(plan, options)}
                isBusy={isImporting || !isCurrent}
                onPress={() => onImport(plan)}
              />
            )}
            <OperationStatus {...operation} />
          </PlanSummary>
          <RowErrors errors={plan.errors} table={worksheet.table} />
          <PlannedMovements plan={plan} />
          <FormatSettings plan={plan} options={options} onChange={changeOptions} />
        </>
      )}
      <ColumnSettings table={worksheet.table} options={options} onChange={changeOptions} />
    </>
  );
}
