export interface MapApps {
  /** Those that this device can open, its own first. */
  offered: readonly [MapApp, ...MapApp[]];
  /** Google Maps would open as a site in a phone's browser, not as its app. */
  googleIsMobileSite: boolean;
  /** Apple Maps may be from before iOS 18.4, which brought links with several stops. */
  appleIsLegacy: boolean;
}

export type MapApp = 'google' | 'apple';
