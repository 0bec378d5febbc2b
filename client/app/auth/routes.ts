import type { User } from '@barbershop/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: { role: User['role'] };
  ResetPassword: { email?: string; code?: string } | undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> =
  NativeStackScreenProps<AuthRoutes, Name>;
