import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { readPosition, type Effort, type Whereabouts } from './whereabouts';

/** Android's user may grant only the second, which is enough for "near me". */
const [FINE, COARSE] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE, PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

export async function locate(effort: Effort): Promise<Whereabouts> {
  const wanted = [...new Set([FINE, COARSE])];
  let statuses = await checkMultiple(wanted);
  // Here "denied" means that the system may still be asked.
  if (statuses[COARSE] === 'denied') {
    if (effort === 'quiet') return { problem: 'unasked' };
    statuses = await requestMultiple(wanted);
  }
  if (statuses[COARSE] !== 'granted') return { problem: statuses[COARSE] === 'unavailable' ? 'off' : 'denied' };

  // Left to itself, the library asks for permission, and for updates in the background.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return readPosition(Geolocation, effort === 'precise' && statuses[FINE] === 'granted');
}

export const openLocationSettings: (() => void) | null = () => void Linking.openSettings();
