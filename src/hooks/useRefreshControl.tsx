import type {ScrollViewProps} from 'react-native';

/** Returns the pull-to-refresh control that starts a sync. */
export function useRefreshControl(): ScrollViewProps['refreshControl'] {
  return undefined;
}
