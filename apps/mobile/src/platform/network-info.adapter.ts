import { getIpAddressAsync, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { NetworkInfo } from './network-info.types';

export function createNetworkInfo(): NetworkInfo {
  return {
    getState: async () => {
      const { type, isInternetReachable = false } = await getNetworkStateAsync();
      return { isOnWifi: type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET, isInternetReachable };
    },
    getIpAddress: getIpAddressAsync,
  };
}
