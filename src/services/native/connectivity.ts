import NetInfo, {NetInfoStateType} from '@react-native-community/netinfo';
import type {Connectivity} from '@services/types';

export function createConnectivity(): Connectivity {
  // The default reachability check requests a third-party URL, even when signed out.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      // Android reports type `unknown` and isConnected false for a transport that the library does
      // not list, such as USB. A sync attempt then decides.
      NetInfo.addEventListener(({type}) =>
        listener(type !== NetInfoStateType.none),
      ),
  };
}
