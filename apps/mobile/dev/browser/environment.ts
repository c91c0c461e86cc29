import { Platform } from 'react-native';

/** False under Jest, where the fakes record their calls and produce no sound, file or prompt. */
export const IS_BROWSER = Platform.OS === 'web';
