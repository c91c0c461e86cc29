import { Platform } from 'react-native';
import publisher from '../../publisher.json';

export const STORE_URL = Platform.OS === 'android' ? publisher.playStoreUrl : publisher.appStoreUrl;
