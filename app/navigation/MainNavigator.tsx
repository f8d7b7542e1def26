import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { CallLayout } from '@/components/calls/CallLayout';
import { ErrorBoundary } from '@/components/common/states/ErrorBoundary';
import { useNavigationTheme } from '@/components/common/theme/useNavigationTheme';
import type { RootRoutes } from '@/components/navigation/routes';
import { NotificationRouter } from '@/components/notifications/NotificationRouter';
import { useAppStore } from '@/components/session/state/reduxStore';
import { MainTabs } from './MainTabs';
import { linking } from './linking';
import { STACK_SCREENS } from './screens';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<RootRoutes>();

export function MainNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const stackOptions = useStackOptions();
  const { queryInvalidator } = useAppStore();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  return (
    <NavigationContainer theme={theme} linking={linking} onReady={() => setIsNavigationReady(true)}>
      <CallLayout isNavigationReady={isNavigationReady}>
        <Stack.Navigator
          // Swiping back reveals the tab before it gains focus.
          screenListeners={{ gestureStart: () => queryInvalidator.flushAllQueries() }}
          screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
        >
          <Stack.Screen name="Tabs" component={MainTabs} options={stackOptions} />
          {STACK_SCREENS.map(({ name, component, options }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{ ...options, ...stackOptions }}
            />
          ))}
        </Stack.Navigator>
      </CallLayout>
      {isNavigationReady && <NotificationRouter />}
    </NavigationContainer>
  );
}
