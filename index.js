// uuid reads crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {nativeServices} from '@services/native/nativeServices';
import {AppRegistry} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {App} from './App';
import {name as appName} from './app.json';

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={nativeServices} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
