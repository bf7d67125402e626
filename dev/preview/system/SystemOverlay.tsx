import {createPortal} from 'react-dom';
import type {BrowserDevice} from '../device/createBrowserDevice';
import {useObservableValue} from '../useObservableValue';
import {describeExternalApp} from './describeExternalApp';
import {SystemBanner} from './SystemBanner';
import {SystemBars} from './SystemBars';

interface SystemOverlayProps {
  device: BrowserDevice;
}

/** What the operating system draws over the app. */
export function SystemOverlay({device}: SystemOverlayProps) {
  const {push} = device.services;
  const notices = useObservableValue(push.shownNotices);
  const externalApp = useObservableValue(device.externalApp);
  const network = useObservableValue(device.settings.network);
  const frame = new URLSearchParams(location.search).get('frame');

  function dismissNotice(noticeId: string) {
    push.shownNotices.set(
      push.shownNotices.get().filter(({id}) => id !== noticeId),
    );
  }

  return createPortal(
    <>
      {frame && <SystemBars frame={frame} isOffline={network === 'offline'} />}
      <div className="system-banners">
        {notices.map(notice => (
          <SystemBanner
            key={notice.id}
            iconName="notifications"
            title={notice.title}
            body={notice.body}
            onOpen={() => push.replayMessages([{event: 'opened', notice}])}
            onDismiss={() => dismissNotice(notice.id)}
          />
        ))}
        {externalApp && (
          <SystemBanner
            {...describeExternalApp(externalApp)}
            onDismiss={() => device.externalApp.set(null)}
          />
        )}
      </div>
    </>,
    document.body,
  );
}
