import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { pickFile } from '../../../platform/files';
import { playHaptic } from '../../../platform/haptics';
import { useAccount } from '../../../state';
import { Button, EmptyState, getLinkProps, Screen } from '../../../ui';
import { OperationStatus } from '../operation-status';
import { readWorksheets, SPREADSHEET_EXTENSIONS } from '../read-file';
import { useTranslate as useDataTranslate } from '../translations';
import { useOperation } from '../use-operation';
import { ImportHistory } from './import-history';
import { ImportPreview, type ImportSource } from './import-preview';
import { commitImport } from './mutations';
import type { ImportPlan } from './plan-import';
import { useTranslate } from './translations';

export function ImportScreen(): ReactNode {
  const t = useTranslate();
  const tData = useDataTranslate();
  const account = useAccount();
  const operation = useOperation<'read' | 'import'>();
  const [source, setSource] = useState<ImportSource | null>(null);
  const [importedCount, setImportedCount] = useState<number | null>(null);
  const isReading = operation.runningName === 'read';

  const chooseFile = (): void =>
    operation.startOperation('read', async () => {
      const file = await pickFile(SPREADSHEET_EXTENSIONS);
      if (!file) return;
      setSource(null);
      setImportedCount(null);
      setSource({ importId: randomUUID(), fileName: file.name, worksheets: await readWorksheets(file) });
    });
  const importPlan = (plan: ImportPlan): void =>
    operation.startOperation('import', async (onProgress) => {
      setImportedCount(await commitImport(account, plan, onProgress));
      setSource(null);
      playHaptic('success');
    });

  if (source) {
    return (
      <Screen key={source.importId} title={t('title')}>
        <ImportPreview {...source} operation={operation} onChangeFile={chooseFile} onImport={importPlan} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')}>
      {importedCount === null ? (
        <EmptyState icon="document-text-outline" title={t('introTitle')} message={t('introMessage')}>
          <OperationStatus {...operation} />
          <Button label={tData('chooseFile')} isBusy={isReading} onPress={chooseFile} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="checkmark-outline"
          title={t('imported', { count: importedCount })}
          message={t('importedMessage')}
        >
          <Button label={t('seeMovements')} {...getLinkProps('/movements')} />
          <Button label={t('importAnother')} variant="secondary" isBusy={isReading} onPress={chooseFile} />
        </EmptyState>
      )}
      <ImportHistory onUndo={() => setImportedCount(null)} />
    </Screen>
  );
}
