import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { VerifySignUpScreen } from '../../screens/auth/VerifySignUpScreen';
import type { RouteTable } from '../types';

export type AuthParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: undefined;
  ResetPassword: undefined;
};

export const authRoutes: RouteTable<AuthParamList> = {
  SignIn: { path: 'sign-in', component: SignInScreen },
  SignUp: { path: 'sign-up', component: SignUpScreen },
  ForgotPassword: { path: 'forgot-password', component: ForgotPasswordScreen },
  ResetPassword: { path: 'reset-password', component: ResetPasswordScreen },
};

export type VerificationParamList = { VerifySignUp: undefined };

export const verificationRoutes: RouteTable<VerificationParamList> = {
  VerifySignUp: { path: 'sign-up/verify', component: VerifySignUpScreen },
};
