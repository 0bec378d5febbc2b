import { USER_ROLES } from '@barbershop/core';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppSelector } from '@/store';
import { Navigation, stackOptions, type Paths } from '../navigation';
import { ResetPasswordScreen } from './reset-password-screen';
import type { AuthRoutes } from './routes';
import { SignInScreen } from './sign-in-screen';
import { SignUpScreen } from './sign-up-screen';
import { WelcomeScreen } from './welcome-screen';

const Stack = createNativeStackNavigator<AuthRoutes>();

const asRole = (text: string) =>
  USER_ROLES.find((role) => role === text) ?? 'client';

const PATHS: Paths<AuthRoutes> = {
  initialRouteName: 'Welcome',
  screens: {
    Welcome: 'welcome',
    SignIn: 'sign-in',
    SignUp: { path: 'sign-up/:role', parse: { role: asRole } },
    // The address and the code stay out of the browser's history.
    ResetPassword: {
      path: 'reset-password',
      stringify: { email: () => '', code: () => '' },
    },
  },
};

export function AuthNavigator() {
  const expired = useAppSelector((state) => state.session.expired);
  return (
    <Navigation<AuthRoutes> paths={PATHS}>
      <Stack.Navigator
        initialRouteName={expired ? 'SignIn' : 'Welcome'}
        screenOptions={stackOptions}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </Navigation>
  );
}
