import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '@services/types';

export function createConnectivity(): Connectivity {
  // The default reachability check requests a third-party URL, even when signed out.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      // isConnected is null when the state is unknown; a sync attempt then decides.
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
}
