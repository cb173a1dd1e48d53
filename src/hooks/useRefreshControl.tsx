import {useShowToast} from '@components/organisms/Toast';
import {useColors} from '@theme/theme';
import {useState} from 'react';
import {RefreshControl, type ScrollViewProps} from 'react-native';
import {describeSyncProblem} from './sync/describeSyncProblem';
import {useSyncStore} from './sync/useSyncStore';
import {useLogbook} from './useLogbook';
import {useRuntime} from './useRuntime';

/** Returns the pull-to-refresh control that starts a sync; none while signed out. */
export function useRefreshControl(): ScrollViewProps['refreshControl'] {
  const {syncEngine, syncStore} = useRuntime();
  const colors = useColors();
  const showToast = useShowToast();
  const hasAccount = useLogbook(state => state.account !== null);
  // On Android a control that is added once the session is restored would remount the screen.
  const isSignedIn = useSyncStore(({sessionStatus}) =>
    sessionStatus === 'restoring' ? hasAccount : sessionStatus === 'signedIn',
  );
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
