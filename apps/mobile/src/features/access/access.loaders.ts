import type { Paywall } from './paywall/Paywall';

export function loadPaywall(): typeof Paywall {
  return require('./paywall/Paywall').Paywall;
}
