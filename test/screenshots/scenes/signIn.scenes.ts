import {scene} from '../../browser/scenario';
import {submitSignInForm} from '../../browser/submitSignInForm';

scene('form', {user: null}, async ({page, t, capture}) => {
  await page.getByText(t('auth.tagline')).waitFor();
  await capture('sign-in');

  await page.getByLabel(t('auth.email')).fill('maya');
  await page.getByRole('button', {name: t('auth.signIn')}).click();
  await page.getByText(t('auth.passwordRequired')).waitFor();
  await capture('sign-in-invalid');

  await submitSignInForm({page, t}, 'consumer');
  await page.getByText(t('auth.failure.notOperator')).waitFor();
  await capture('sign-in-not-operator');

  await page.getByRole('button', {name: t('auth.forgotPassword')}).click();
  await page.getByText(t('auth.reset.subtitle')).waitFor();
  await capture('sign-in-password-reset');

  await page.getByRole('button', {name: t('auth.reset.submit')}).click();
  await page.getByRole('button', {name: t('common.done')}).waitFor();
  await capture('sign-in-password-reset-sent');
});

scene('account disabled', {}, async ({page, t, admin, capture}) => {
  await admin.auth.updateUser('technician', {disabled: true});
  try {
    await page.reload();
    await page.getByText(t('auth.signedOut.disabled')).waitFor();
    await capture('sign-in-account-disabled');
  } finally {
    await admin.auth.updateUser('technician', {disabled: false});
  }
});

scene(
  'branch picker',
  {user: null},
  async ({page, t, capture, delayRequests, setDevice}) => {
    const releaseRequests = await delayRequests('depots');
    await submitSignInForm({page, t}, 'supervisor');
    await page.getByText(t('auth.branch.loadingSubtitle')).waitFor();
    await capture('branch-picker-loading');

    await setDevice({network: 'offline'});
    await page.getByText(t('auth.branch.offlineTitle')).waitFor();
    await capture('branch-picker-offline');

    releaseRequests();
    await setDevice({network: 'online'});
    await page.getByText(t('auth.branch.subtitle')).waitFor();
    await capture('branch-picker');
  },
);
