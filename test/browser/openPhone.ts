import type {Page} from 'playwright-core';
import type {DeviceSettings} from '../../dev/preview/device/deviceSettings';
import type {PreviewControls} from '../../dev/preview/previewControls';
import {renderVehiclePhoto} from '../../dev/seed/renderVehiclePhoto';
import type {TestUserKey} from '../../dev/testUsers';
import {createTranslator} from './createTranslator';
import {delayRequests, failRequests} from './requestFaults';
import type {Variant} from './variants';

const START_TIMEOUT_MS = 90_000;

export interface PhoneOptions {
  /** Defaults to `technician`. Null stays on the sign-in screen. */
  user?: TestUserKey | null;
  branchId?: string;
  /** Applied before the sign-in. */
  device?: Partial<DeviceSettings>;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** Icons, markers and tab labels keep their size on a phone too. */
function buildFontScaleCss(fontScale: number): string {
  return `
    html {text-size-adjust: ${fontScale * 100}%}
    [style*="icons" i], .leaflet-container, [role="tablist"] {text-size-adjust: 100%}`;
}

/** Loads the preview in `page` and returns the functions that operate it. */
export async function openPhone(
  page: Page,
  variant: Variant,
  {user = 'technician', branchId, device = {}}: PhoneOptions,
) {
  async function callControl<
    Name extends 'advanceTime' | 'scanCode' | 'setDevice' | 'signIn',
  >(name: Name, ...args: Parameters<PreviewControls[Name]>): Promise<void> {
    const controls = await page.waitForFunction(
      () => window.previewControls,
      null,
      {timeout: START_TIMEOUT_MS},
    );
    await controls.evaluate(
      (target, call) =>
        target && Reflect.apply(target[call.name as Name], target, call.args),
      {name: String(name), args: [...args]},
    );
  }

  const phone = {
    page,
    t: createTranslator(variant.language),
    setDevice: (changes: Partial<DeviceSettings>) =>
      callControl('setDevice', changes),
    signIn: (userKey: TestUserKey, targetBranchId?: string) =>
      callControl('signIn', userKey, targetBranchId),
    scanCode: (text: string) => callControl('scanCode', text),
    advanceTime: (durationMs: number) => callControl('advanceTime', durationMs),
    delayRequests: delayRequests.bind(null, page),
    failRequests: failRequests.bind(null, page),
    /** Makes the next gallery picker return `photoCount` generated photos. */
    async fillGallery(photoCount: number) {
      const files = await Promise.all(
        Array.from({length: photoCount}, async (_, index) => ({
          name: `photo-${index}.jpg`,
          mimeType: 'image/jpeg',
          buffer: await renderVehiclePhoto('scooter', index),
        })),
      );
      page.once('filechooser', chooser => chooser.setFiles(files));
    },
  };

  await page.addInitScript(css => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, buildFontScaleCss(variant.fontScale));
  await page.goto(`/?frame=${variant.frame}`, {timeout: START_TIMEOUT_MS});
  await phone.setDevice(device);
  if (user) {
    await phone.signIn(user, branchId);
  }
  return phone;
}
