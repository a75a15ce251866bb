import { appleRedirect } from './appleRedirect';
import { changeSignIn } from './changeSignIn';
import type { SignInContext } from './codes';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export const signInFunctions = (context: SignInContext) => ({
  requestCode: requestCode(context),
  verifyCode: verifyCode(context),
  changeSignIn: changeSignIn(context),
  appleRedirect,
});
