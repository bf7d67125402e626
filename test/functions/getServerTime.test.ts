import {
  closeConnections,
  createSignedInClient,
} from './support/functionsProject';

afterAll(closeConnections);

describe('getServerTime', () => {
  it('returns a time between the request and the response', async () => {
    const technician = await createSignedInClient('technician');
    const requestedAt = Date.now();

    const {serverTimeMs} = await technician.callFunction('getServerTime', null);

    expect(serverTimeMs).toBeGreaterThanOrEqual(requestedAt);
    expect(serverTimeMs).toBeLessThanOrEqual(Date.now());
  });
});
