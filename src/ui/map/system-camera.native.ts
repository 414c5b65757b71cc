/** Apple's map is steered by regions. Google's is steered by cameras, since it throws on a region before its layout. */
import { Platform } from 'react-native';
import type NativeMap from 'react-native-maps';
import type { Camera as GoogleCamera, LatLng, MapViewProps, Region } from 'react-native-maps';
import { degreesAcross, latBetween, viewOf, zoomShowing, type Size } from './camera';
import type { Camera, Point } from './props';

export const latLngOf = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

const isGoogle = (): boolean => Platform.OS === 'android';

/** Google's world is half as wide at the same zoom. */
const googleCameraOf = ({ centre, zoom }: Camera): GoogleCamera => ({
  center: latLngOf(centre),
  zoom: zoom + 1,
  heading: 0,
  pitch: 0,
});

function regionOf(camera: Camera, size: Size): Region {
  const { south, north } = viewOf(camera, size).bounds;
  return {
    ...latLngOf(camera.centre),
    latitudeDelta: Math.min(north - south, 2 * (90 - Math.abs(camera.centre.lat))),
    longitudeDelta: degreesAcross(camera.zoom, size.width),
  };
}

export const startingAt = (camera: Camera, size: Size): Pick<MapViewProps, 'initialCamera' | 'initialRegion'> =>
  isGoogle() ? { initialCamera: googleCameraOf(camera) } : { initialRegion: regionOf(camera, size) };

export function steer(map: NativeMap, camera: Camera, size: Size, ms: number): void {
  if (!isGoogle()) map.animateToRegion(regionOf(camera, size), ms);
  else if (ms > 0) map.animateCamera(googleCameraOf(camera), { duration: ms });
  else map.setCamera(googleCameraOf(camera));
}

/** Android reports the mean of its edges' latitudes, and east less west, which is negative across the antimeridian. */
export function cameraOf({ latitude, longitude, latitudeDelta, longitudeDelta }: Region, { width }: Size): Camera {
  const lat = isGoogle() ? latBetween(latitude - latitudeDelta / 2, latitude + latitudeDelta / 2) : latitude;
  const degrees = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return { centre: { lat, lng: longitude }, zoom: zoomShowing(degrees, width) };
}
