import { useCallback, useEffect } from 'react';
import { translateError } from '../../i18n';
import { deviceLocation } from '../../platform/location';
import { subscribeToSuspension } from '../../platform/suspension';
import { useAccount, useDataRemover } from '../../state';
import { showToast } from '../../ui';
import { createFixBackup } from './fix-backup';
import { useWalkPhase } from './queries';
import { translate } from './translations';
import { useFixQueue } from './use-fix-queue';

function showError(error: unknown): void {
  showToast(translateError(error));
}

/** Keeps location updates on exactly while the stored walk is recording, whichever screen is open. */
export function useWalkRecorder(): void {
  const userId = useAccount().user.id;
  const phase = useWalkPhase().data;
  const queue = useFixQueue();
  useDataRemover(deviceLocation.stopUpdates);
  useDataRemover(useCallback(() => createFixBackup(userId).removeFixes(), [userId]));

  useEffect(() => {
    if (!phase) return;
    // When the stop fails, the headless recorder repeats it on the next fix.
    if (phase !== 'recording') return void deviceLocation.stopUpdates().catch(() => undefined);
    queue.flushFixes().catch(showError);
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
  }, [queue, phase]);
}
