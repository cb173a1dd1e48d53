// uuid reads crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {createNativeServices} from '@services/native/nativeServices';
import {AppRegistry} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {App} from './App';
import {name as appName} from './app.json';

// Not inside Root: Android runs this file without rendering it to deliver a notification event.
const services = createNativeServices();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
