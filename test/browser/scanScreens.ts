import type {Phone} from './openPhone';

/** Binds the steps of the scan, swap and bulk screens to `phone`. Names are translation keys. */
export function createScanSteps({page, t, scanCode}: Phone) {
  const clickControl = (role, key: string, values?) =>
    page.getByRole(role, {name: t(key, values), exact: true}).click();
  const waitForText = (key: string, values?) =>
    page.getByText(t(key, values)).filter({visible: true}).first().waitFor();

  async function openScanner() {
    await clickControl('tab', 'common.tabs.scan');
    await waitForText('scan.hint.single');
  }

  async function scanVehicle(code: string) {
    await scanCode(code);
    await page.getByRole('heading', {name: code}).waitFor();
  }

  return {
    clickControl,
    clickButton: (key: string, values?) => clickControl('button', key, values),
    waitForText,
    openScanner,
    scanVehicle,
    async startSwap(code: string) {
      await openScanner();
      await scanVehicle(code);
      await clickControl('button', 'tasks.action.startSwap');
    },
    async scanBatch(codes: string[]) {
      await openScanner();
      await clickControl('radio', 'scan.mode.continuous');
      for (const code of codes) {
        await scanCode(code);
        await waitForText('scan.batch.added', {code});
      }
    },
  };
}
