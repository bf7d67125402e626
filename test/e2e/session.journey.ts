import {journey} from '../browser/scenario';
import {submitSignInForm} from '../browser/submitSignInForm';

journey(
  'keeps the user signed in after an offline restart',
  {user: null},
  async ({page, t, setDevice}) => {
    const settingsTab = page.getByRole('tab', {
      name: t('common.tabs.settings'),
    });
    await submitSignInForm({page, t}, 'colleague');
    await settingsTab.waitFor();

    await setDevice({network: 'offline'});
    await page.reload();

    await settingsTab.click();
    await page.getByText('Luis Herrera').filter({visible: true}).waitFor();
  },
);
