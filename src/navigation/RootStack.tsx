import {DoubleTapGuard} from '@components/atoms/DoubleTapGuard';
import {useReminderPresses} from '@hooks/planning/useReminderPresses';
import {useLogbook} from '@hooks/useLogbook';
import {ProfileContext} from '@hooks/useProfile';
import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useColors} from '@theme/theme';
import {useMemo, type ReactNode} from 'react';
import {MainTabs} from './MainTabs';
import {accountRoutes} from './routes/accountRoutes';
import {currencyRoutes} from './routes/currencyRoutes';
import {flightRoutes} from './routes/flightRoutes';
import {importRoutes} from './routes/importRoutes';
import {onboardingRoutes} from './routes/onboardingRoutes';
import {planningRoutes} from './routes/planningRoutes';
import {reportRoutes} from './routes/reportRoutes';
import type {RouteTable} from './routes/routeTable';
import {settingsRoutes} from './routes/settingsRoutes';
import {signInRoutes} from './routes/signInRoutes';
import {unitRoutes} from './routes/unitRoutes';
import {unlockRoutes} from './routes/unlockRoutes';
import type {StackParams} from './types';

const Stack = createNativeStackNavigator<StackParams>();

/** Mounts once the logbook's screens are available, so a press that launched the app can open one. */
function TabsScreen() {
  useReminderPresses();
  return <MainTabs />;
}

const logbookRoutes = {
  Tabs: TabsScreen,
  ...flightRoutes,
  ...currencyRoutes,
  ...importRoutes,
  ...reportRoutes,
  ...planningRoutes,
  ...unitRoutes,
  ...accountRoutes,
  ...settingsRoutes,
};

function renderScreens(routes: Partial<RouteTable<StackParams>>) {
  return Object.entries(routes).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name as keyof StackParams}
      component={component}
    />
  ));
}

/** Also guards a return to a mounted screen, which mounts no guard of its own. */
function renderStackLayout({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}) {
  return (
    <>
      {children}
      <DoubleTapGuard key={state.routes[state.index]?.key} />
    </>
  );
}

/** Shows onboarding until the logbook has a profile. */
export function RootStack() {
  const profile = useLogbook(state => state.profile);
  const {background} = useColors();
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );

  return (
    <ProfileContext value={profile}>
      <NavigationContainer theme={theme}>
        <Stack.Navigator
          layout={renderStackLayout}
          screenOptions={{headerShown: false}}>
          {renderScreens(profile ? logbookRoutes : onboardingRoutes)}
          {/* A changed navigationKey closes these screens when a profile arrives or is erased. */}
          <Stack.Group navigationKey={profile ? 'logbook' : 'onboarding'}>
            {renderScreens({...signInRoutes, ...unlockRoutes})}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </ProfileContext>
  );
}
