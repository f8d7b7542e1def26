import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { SignInCodeScreen } from '@/components/auth/SignInCodeScreen';
import { SignInScreen } from '@/components/auth/SignInScreen';
import type { AuthRoutes } from '@/components/auth/routes';
import { useNavigationTheme } from '@/components/common/theme/useNavigationTheme';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const stackOptions = useStackOptions();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
