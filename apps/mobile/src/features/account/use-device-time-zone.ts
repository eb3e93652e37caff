import { findCanonicalTimeZone, isTimeZone } from '@libreta/domain';
import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { defineLocalValue } from '../../database';
import { useAccount, useConnectionState, type Account } from '../../state';
import { writeRecords } from '../../sync';

const reportedTimeZone = defineLocalValue<string>('reportedTimeZone');

/** A device reports its zone only when that changes, so two devices in different zones do not alternate. */
function reportTimeZone(account: Account, timeZone: string): Promise<void> {
  return writeRecords(account, async (writer) => {
    if ((await reportedTimeZone.read(writer.transaction)) === timeZone) return;
    await reportedTimeZone.write(writer.transaction, timeZone);
    const preferences = await writer.findRecord('preferences', account.user.id);
    if (preferences && findCanonicalTimeZone(preferences.timeZone) === findCanonicalTimeZone(timeZone)) return;
    await writer.updateRecord('preferences', account.user.id, { timeZone });
  });
}

/** Keeps the account's zone in step with the device. It waits for a sync, so that it never writes stale preferences. */
export function useDeviceTimeZone(): void {
  const account = useAccount();
  const [{ timeZone }] = useCalendars();
  const isOnline = useConnectionState() === 'online';
  useEffect(() => {
    // After a failed write the zone is still unreported, so the next start tries again.
    if (isOnline && timeZone && isTimeZone(timeZone)) reportTimeZone(account, timeZone).catch(() => undefined);
  }, [account, isOnline, timeZone]);
}
