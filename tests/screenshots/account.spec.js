import {
  answerAuthorization,
  getHeading,
  getTextField,
  navigateBack,
  signInWithForm,
} from '../e2e/support/account.js';
import {
  cadControl,
  getButton,
  restartApp,
  setPreviewSetting,
  test,
} from '../e2e/support/fixtures.js';
import {captureScreen} from './captureScreen.js';

test('Sign-in', async ({launchApp}) => {
  const page = await launchApp();
  await getHeading(page, 'Dryfit').waitFor();
  await captureScreen(page, 'sign-in');

  await setPreviewSetting(page, 'signInProvider', 'google');
  await restartApp(page);
  await getButton(page, 'Sign in with Google').waitFor();
  await captureScreen(page, 'sign-in-android');

  await signInWithForm(page, {email: 'ada@example.com', password: 'mistyped'});
  await page.getByText('don’t match an account').waitFor();
  await captureScreen(page, 'sign-in-refused');

  await page.route(/signInWithPassword/, () => {});
  await getButton(page, 'Sign in').tap();
  await captureScreen(page, 'sign-in-progress');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'sign-in-timeout');
});

test('Create account and Reset password', async ({launchApp}) => {
  const page = await launchApp();
  await getButton(page, 'Create account').tap();
  await getHeading(page, 'Create account').waitFor();
  await captureScreen(page, 'create-account');
  await getButton(page, 'Create account').tap();
  await captureScreen(page, 'create-account-invalid');

  await navigateBack(page);
  await getButton(page, 'Forgot password?').tap();
  await captureScreen(page, 'reset-password');
  await getTextField(page, 'Email').fill('ada@example.com');
  await getButton(page, 'Send reset link').tap();
  await getHeading(page, 'Check your email').waitFor();
  await captureScreen(page, 'reset-password-sent');
});

test('Link CAD', async ({startApp}) => {
  const {page} = await startApp({isLinked: false});
  await captureScreen(page, 'link-cad');

  await getButton(page, 'Continue to Onshape').tap();
  await answerAuthorization(page, 'Deny');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'link-cad-failed');
});

test('Link CAD after a refused refresh', async ({startApp}) => {
  const {page, cadAccount} = await startApp();
  await getButton(page, 'Refresh').waitFor();
  await cadControl.revokeGrant(cadAccount.id);
  await getButton(page, 'Refresh').tap();
  await getHeading(page, 'Link your Onshape account').waitFor();
  await captureScreen(page, 'link-cad-expired');
});
