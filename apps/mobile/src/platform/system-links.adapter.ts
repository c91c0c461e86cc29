import { Linking } from 'react-native';
import type { SystemLinks } from './system-links.types';

export function createSystemLinks(): SystemLinks {
  return { openSettings: () => Linking.openSettings(), openUrl: (url) => Linking.openURL(url) };
}
