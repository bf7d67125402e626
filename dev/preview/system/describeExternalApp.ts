import type {ExternalApp} from '../device/createBrowserDevice';
import type {BannerContent} from './SystemBanner';

export function describeExternalApp(app: ExternalApp): BannerContent {
  if (app.name === 'settings') {
    return {
      iconName: 'settings',
      title: `A phone opens its ${app.page} settings here`,
      body: 'In the preview, change them in the dev panel.',
    };
  }
  const {lat, lng} = app.destination;
  return {
    iconName: 'navigate',
    title: `Directions to ${app.label}`,
    body: `A phone opens its maps app at ${lat.toFixed(5)}, ${lng.toFixed(5)}.`,
  };
}
