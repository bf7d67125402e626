import type {Root} from 'react-dom/client';
import {CONTROLS_READY_EVENT} from '../previewControls';
import {DevPanel} from './DevPanel';

/** The iframe keeps the app's modals and window dimensions inside the phone. */
export function renderDesktop(root: Root): void {
  function renderLayout() {
    const controls = window.previewControls;
    root.render(
      <main className="desktop">
        <iframe title="Fleetwright app" src="/?frame=notch" />
        <aside className="panel" aria-label="Dev panel">
          <header>
            <h1>Fleetwright preview</h1>
            <p>Each tab is a separate phone. Open another for a second user.</p>
          </header>
          {controls ? (
            <DevPanel controls={controls} />
          ) : (
            <p>Starting the app…</p>
          )}
        </aside>
      </main>,
    );
  }
  addEventListener(CONTROLS_READY_EVENT, renderLayout);
  renderLayout();
}
