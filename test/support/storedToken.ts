import type {TestPhone} from './testPhone';

/** Restarts `phone` as if more than the ID token's lifetime had passed. */
export function expireStoredToken(phone: TestPhone): Promise<void> {
  const {entries} = phone.device.services.secureStorage;
  const expiryPattern = /(expirationTime\\":)\d+/;
  const [key, value] = [...entries].find(entry => expiryPattern.test(entry[1]));
  entries.set(
    key,
    value.replace(expiryPattern, (_match, prefix) => `${prefix}1`),
  );
  return phone.restart();
}
