import {createRoot} from 'react-dom/client';

const desktopQuery = matchMedia('(min-width: 760px) and (min-height: 480px)');

/** A desktop window shows this same page in a phone-sized iframe. */
async function renderPage(): Promise<void> {
  const container = document.createElement('div');
  container.id = 'root';
  const root = createRoot(document.body.appendChild(container));
  if (desktopQuery.matches) {
    const {renderDesktop} = await import('./desktop/renderDesktop');
    renderDesktop(root);
  } else {
    const {renderPhone} = await import('./renderPhone');
    await renderPhone(root);
  }
}

desktopQuery.addEventListener('change', () => location.reload());
renderPage();
