import { useEffect, useMemo } from 'react';
import { translateError } from '../../i18n';
import { deviceLocation } from '../../platform/location';
import { subscribeToSuspension } from '../../platform/suspension';
import { useAccount, useDataRemover } from '../../state';
import { showToast } from '../../ui';
import { createFixBackup } from './fix-backup';
import { createFixQueue } from './fix-queue';
import { useWalkPhase } from './queries';
import { translate } from './translations';

function showError(error: unknown): void {
  showToast(translateError(error));
}

/** Keeps location updates on exactly while the stored walk is recording, whichever screen is open. */
export function useWalkRecorder(): void {
  const { database, user } = useAccount();
  const phase = useWalkPhase().data;
  const backup = useMemo(() => createFixBackup(user.id), [user.id]);
  useDataRemover(deviceLocation.stopUpdates);
  useDataRemover(backup.removeFixes);

  useEffect(() => {
    if (!phase) return;
    // When the stop fails, the headless recorder repeats it on the next fix.
    if (phase !== 'recording') return void deviceLocation.stopUpdates().catch(() => undefined);
    const queue = createFixQueue(database, backup);
    // Commits the backup without waiting for the first fix.
    queue.addFixes([]).catch(showError);
    const unsubscribeFromSuspension = subscribeToSuspension(() => queue.backUpFixes());
    const detachWatch = deviceLocation.watchFixes({
      onFixes: (fixes) => queue.addFixes(fixes).catch(showError),
      onStartError: () => showToast(translate('startFailed')),
      notification: { title: translate('inProgress'), body: translate('notificationBody') },
    });
    return () => {
      detachWatch();
      unsubscribeFromSuspension();
    };
  }, [database, backup, phase]);
}
