import type { StackScreenProps } from '@react-navigation/stack';

export type AuthRoutes = {
  SignIn: undefined;
  SignInCode: { email: string };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = StackScreenProps<AuthRoutes, Name>;
