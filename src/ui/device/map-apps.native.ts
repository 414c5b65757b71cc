import { useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';
import type { MapApps } from './map-apps-on-device';

const ios = Platform.OS === 'ios';
/** Only Google's app answers to these. Unless Info.plist or AndroidManifest.xml lists one, the answer is always no. */
const GOOGLE_MAPS = ios ? 'comgooglemaps://' : 'google.navigation:q=0,0';

export function useMapApps(): MapApps {
  const [hasGoogleApp, setHasGoogleApp] = useState(false);
  useEffect(() => void Linking.canOpenURL(GOOGLE_MAPS).then(setHasGoogleApp, () => undefined), []);
  const [major = 0, minor = 0] = String(Platform.Version).split('.').map(Number);
  return {
    offered: ios ? ['apple', 'google'] : ['google'],
    googleIsMobileSite: !hasGoogleApp,
    appleIsLegacy: major < 18 || (major === 18 && minor < 4),
  };
}
