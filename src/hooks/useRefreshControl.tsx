import {useShowToast} from '@components/organisms/Toast';
import {useColors} from '@theme/theme';
import {useState} from 'react';
import {RefreshControl, type ScrollViewProps} from 'react-native';
import {describeSyncProblem} from './sync/describeSyncProblem';
import {useIsSignedIn} from './sync/useSyncStore';
import {useRuntime} from './useRuntime';

/** Returns the pull-to-refresh control that starts a sync; none while signed out. */
export function useRefreshControl(): ScrollViewProps['refreshControl'] {
  const {syncEngine, syncStore} = useRuntime();
  const colors = useColors();
  const showToast = useShowToast();
  const isSignedIn = useIsSignedIn();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshLogbook() {
    setIsRefreshing(true);
    await syncEngine.requestSync();
    setIsRefreshing(false);
    const problem = describeSyncProblem(syncStore.getState());
    if (problem) {
      showToast(problem, 'error');
    }
  }

  return isSignedIn ? (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshLogbook}
      tintColor={colors.textSecondary}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;
}
