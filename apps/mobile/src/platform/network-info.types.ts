type NetworkState = {
  isOnWifi: boolean;
  isInternetReachable: boolean;
};

export type NetworkInfo = {
  getState: () => Promise<NetworkState>;
  /** The device's IPv4 address. It is `0.0.0.0` on mobile data and while the device provides a hotspot. */
  getIpAddress: () => Promise<string>;
};
