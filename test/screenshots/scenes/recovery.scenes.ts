import {scene} from '../../browser/scenario';

scene('render error', {}, async ({page, t, capture}) => {
  // The crash report is expected here.
  page.removeAllListeners('pageerror');
  // The preview's map throws without ResizeObserver.
  await page.evaluate('ResizeObserver = undefined');
  await page.getByRole('tab', {name: t('common.tabs.map')}).click();
  await page.getByText(t('recovery.renderError.title')).waitFor();
  await capture('recovery-render-error');
});

scene('storage error', {}, async ({page, t, capture}) => {
  page.removeAllListeners('pageerror');
  await page.addInitScript('IDBObjectStore.prototype.get = undefined');
  await page.reload();
  await page.getByText(t('recovery.storageError.title')).waitFor();
  await capture('recovery-storage-error');
});
