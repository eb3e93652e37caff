import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAccount, useConnectionState } from '../../../state';
import { groupRefreshChannel, invalidateGroupTags, refreshGroups } from './group-api';
import { useGroups } from './queries';
import { refreshGroupCache } from './response-cache';

/** Refreshes the group screens after each change, and keeps every group of the user readable offline. */
export function useGroupCacheRefresh(): void {
  const account = useAccount();
  const dispatch = useDispatch();
  const isDisconnected = ['offline', 'failing'].includes(useConnectionState());
  // The sync engine's first event always comes, so a list that was requested before it would be requested twice.
  const [hasRefreshed, setHasRefreshed] = useState(false);
  const { data: groups, isFresh } = useGroups({ isPassive: !hasRefreshed });

  useEffect(() => {
    let isFirstRefresh = true;
    return groupRefreshChannel.subscribe(() => {
      // RTK Query defers an invalidation while a request is pending, and would then repeat the list's first request.
      dispatch(invalidateGroupTags(isFirstRefresh ? ['groupContent'] : ['groupContent', 'groupList']));
      isFirstRefresh = false;
      setHasRefreshed(true);
    });
  }, [dispatch]);
  useEffect(() => account.syncEngine.subscribeToGroupChanges(refreshGroups), [account]);
  useEffect(() => {
    if (!isDisconnected) return;
    // The failure of these requests shows the offline notice, and the cleanup repeats them on reconnection.
    refreshGroups();
    return refreshGroups;
  }, [isDisconnected]);
  useEffect(() => {
    if (!groups || !isFresh) return;
    const controller = new AbortController();
    // After a failure the next response of the list starts it again.
    refreshGroupCache(account, groups, controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [account, groups, isFresh]);
}
