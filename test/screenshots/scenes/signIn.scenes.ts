import {scene} from '../../browser/scenario';
import {submitSignInForm} from '../../browser/submitSignInForm';

scene('form', {user: null}, async ({page, t, capture}) => {
  await page.getByText(t('auth.tagline')).waitFor();
  await capture('sign-in');

  await submitSignInForm({page, t}, 'consumer');
  await page.getByText(t('auth.failure.notOperator')).waitFor();
  await capture('sign-in-not-operator');

  await page.getByRole('button', {name: t('auth.forgotPassword')}).click();
  await page.getByText(t('auth.reset.subtitle')).waitFor();
  await capture('sign-in-password-reset');
});

scene(
  'branch picker',
  {user: null},
  async ({page, t, capture, delayRequests}) => {
    const releaseRequests = await delayRequests('depots');
    await submitSignInForm({page, t}, 'supervisor');
    await page.getByText(t('auth.branch.loadingSubtitle')).waitFor();
    await capture('branch-picker-loading');

    releaseRequests();
    await page.getByText(t('auth.branch.subtitle')).waitFor();
    await capture('branch-picker');
  },
);
