import { Platform } from 'react-native';

const APP_STORE = {
  name: 'the App Store',
  subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  hasFamilySharing: true,
};

const PLAY_STORE = {
  name: 'Google Play',
  subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  // Google Play's Family Library does not share in-app purchases.
  hasFamilySharing: false,
};

export const STORE = Platform.OS === 'android' ? PLAY_STORE : APP_STORE;
