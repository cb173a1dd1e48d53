import {DoubleTapGuard} from '@components/atoms/DoubleTapGuard';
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
import {
  LOGBOOK_ROUTES,
  ONBOARDING_ROUTES,
  SHARED_ROUTES,
  type RouteTable,
} from './routes';
import type {StackParams} from './types';

const Stack = createNativeStackNavigator<StackParams>();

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
          {renderScreens(profile ? LOGBOOK_ROUTES : ONBOARDING_ROUTES)}
          {/* A changed navigationKey closes these screens when a profile arrives or is erased. */}
          <Stack.Group navigationKey={profile ? 'logbook' : 'onboarding'}>
            {renderScreens(SHARED_ROUTES)}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </ProfileContext>
  );
}
