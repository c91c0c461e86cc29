import { getAccessEndMs, isAccessLocked, isCheckDue } from './access.rules';

const HOUR_MS = 3_600_000;
const TRIAL = {
  status: 'trial',
  trialEndsAtMs: 1000,
  productId: null,
  expiresAtMs: null,
  hasRenewingSubscription: false,
};
const SUBSCRIPTION = { ...TRIAL, status: 'subscribed', expiresAtMs: 5000, hasRenewingSubscription: true };

test.each([
  ['trial', false],
  ['subscribed', false],
  ['lifetime', false],
  ['trialExpired', true],
  ['lapsed', true],
])('with the status %s, locked is %s', (status, expected) => {
  expect(isAccessLocked({ ...TRIAL, status })).toBe(expected);
});

test.each([
  ['a trial', TRIAL, 1000],
  ['a renewing subscription', SUBSCRIPTION, 5000 + 72 * HOUR_MS],
  ['a cancelled subscription', { ...SUBSCRIPTION, hasRenewingSubscription: false }, 5000],
  ['a lifetime purchase', { ...TRIAL, status: 'lifetime' }, Infinity],
  ['a lapsed subscription', { ...TRIAL, status: 'lapsed' }, 0],
])('the end of access with %s', (_, entitlement, expected) => {
  expect(getAccessEndMs(entitlement)).toBe(expected);
});

test.each([
  ['before the trial ends', TRIAL, 999, false],
  ['when the trial ends', TRIAL, 1000, true],
  ['before the paid period ends', SUBSCRIPTION, 4999, false],
  ['when the paid period ends', SUBSCRIPTION, 5000, true],
  ['once the app is locked', { ...TRIAL, status: 'trialExpired' }, 9000, false],
])('whether a store check is due %s', (_, entitlement, nowMs, expected) => {
  expect(isCheckDue(entitlement, nowMs)).toBe(expected);
});
