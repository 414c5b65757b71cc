import type { MapApps } from './map-apps-on-device';

/** A page cannot tell which apps or system version there are, so it counts on the least. */
export const useMapApps = (): MapApps => ({
  offered: ['google', 'apple'],
  googleIsMobileSite: matchMedia('(pointer: coarse)').matches,
  appleIsLegacy: true,
});
