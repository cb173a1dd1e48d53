import '@i18n/i18n';
import {ErrorBoundary} from '@components/organisms/ErrorBoundary';
import {ToastProvider} from '@components/organisms/Toast';
import {useAppColorScheme} from '@hooks/useAppColorScheme';
import {useLogbook} from '@hooks/useLogbook';
import {RuntimeContext, useRuntime} from '@hooks/useRuntime';
import {RootStack} from '@navigation/RootStack';
import {ConflictSheet} from '@screens/ConflictSheet/ConflictSheet';
import {LoadingScreen} from '@screens/LoadingScreen/LoadingScreen';
import {RecoveryCodeScreen} from '@screens/RecoveryCodeScreen/RecoveryCodeScreen';
import {RecoveryScreen} from '@screens/RecoveryScreen/RecoveryScreen';
import type {Services} from '@services/types';
import {ColorSchemeContext} from '@theme/theme';
import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createRuntime, startRuntime} from './src/runtime';

/** The entry point provides `services` and the safe-area context. */
export function App({services}: {services: Services}) {
  const [runtime] = useState(() => createRuntime(services));
  useEffect(() => startRuntime(runtime), [runtime]);

  return (
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <ThemedApp />
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}

function ThemedApp() {
  const colorScheme = useAppColorScheme();
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ToastProvider>
        <ErrorBoundary
          renderFallback={retry => (
            <RecoveryScreen cause="renderError" onRetry={retry} />
          )}>
          <LogbookLoader />
        </ErrorBoundary>
      </ToastProvider>
    </ColorSchemeContext>
  );
}

function LogbookLoader() {
  const {logbook} = useRuntime();
  const status = useLogbook(state => state.status);
  switch (status) {
    case 'loading':
      return <LoadingScreen />;
    case 'ready':
      return (
        <>
          <RootStack />
          <ConflictSheet />
          <RecoveryCodeScreen />
        </>
      );
    default:
      return <RecoveryScreen cause={status} onRetry={() => logbook.load()} />;
  }
}
