import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';

/** A reset link can also be opened on a phone that is signed in. */
export const PASSWORD_RESET_SCREENS = { ForgotPassword: ForgotPasswordScreen, ResetPassword: ResetPasswordScreen };

export const SIGNED_OUT_SCREENS = { SignIn: SignInScreen, Register: RegisterScreen, ...PASSWORD_RESET_SCREENS };
