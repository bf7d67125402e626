import type {Page, Route} from 'playwright-core';

/**
 * Matches a backend request's URL or body: a function (`getPhotoUrls`), a
 * collection (`rentals`), every write (`:commit`) or the listeners (`Listen`).
 */
export type RequestPattern = string | RegExp;
type RemoveFault = () => void;

const BACKEND_URL = /demo-fleetwright|googleapis\.com/;

async function interceptRequests(
  page: Page,
  pattern: RequestPattern,
  handleRoute: (route: Route) => Promise<void> | void,
): Promise<RemoveFault> {
  let isActive = true;
  await page.route(BACKEND_URL, route => {
    const text = `${route.request().url()} ${route.request().postData() ?? ''}`;
    const isMatch =
      typeof pattern === 'string' ? text.includes(pattern) : pattern.test(text);
    return isActive && isMatch ? handleRoute(route) : route.fallback();
  });
  return () => {
    isActive = false;
  };
}

/** Keeps matching requests pending until the returned function is called. */
export async function delayRequests(
  page: Page,
  pattern: RequestPattern,
): Promise<RemoveFault> {
  const delayedRoutes: Route[] = [];
  const stopIntercepting = await interceptRequests(page, pattern, route => {
    delayedRoutes.push(route);
  });
  return () => {
    stopIntercepting();
    Promise.allSettled(delayedRoutes.splice(0).map(route => route.continue()));
  };
}

/** Fails matching requests until the returned function is called. */
export function failRequests(
  page: Page,
  pattern: RequestPattern,
  reason: 'unavailable' | 'denied' = 'unavailable',
): Promise<RemoveFault> {
  const error = {code: 403, status: 'PERMISSION_DENIED', message: 'Denied'};
  return interceptRequests(page, pattern, route =>
    reason === 'denied'
      ? route.fulfill({status: error.code, json: {error}})
      : route.abort('connectionreset'),
  );
}
