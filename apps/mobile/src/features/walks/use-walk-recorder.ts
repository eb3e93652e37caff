import { useEffect } from 'react';
import { translateError } from '../../i18n';
import { deviceLocation } from '../../platform/location';
import { useAccount, useDataRemover } from '../../state';
import { showToast } from '../../ui';
import { recordFixes } from './active-walk-store';
import { useWalkPhase } from './queries';
import { translate } from './translations';

function showError(error: unknown): void {
  showToast(translateError(error));
}

/** Keeps location updates on exactly while the stored walk is recording, whichever screen is open. */
export function useWalkRecorder(): void {
  const { database } = useAccount();
  const phase = useWalkPhase().data;
  useDataRemover(deviceLocation.stopUpdates);

  useEffect(() => {
    if (!phase) return;
    // When the stop fails, the headless recorder repeats it on the next fix.
    if (phase !== 'recording') return void deviceLocation.stopUpdates().catch(() => undefined);
    return deviceLocation.watchFixes({
      onFixes: async (fixes) => void (await recordFixes(database, fixes).catch(showError)),
      onStartError: () => showToast(translate('startFailed')),
      notification: { title: translate('inProgress'), body: translate('notificationBody') },
    });
  }, [database, phase]);
}
