import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { cameraFor, type Size } from './camera';
import type { Camera, MapProps } from './props';

const GLIDE_MS = 450;
const STEP_MS = 250;

/** Where a map with nothing to show starts. */
const JAPAN: Camera = { centre: { lat: 36.5, lng: 137.5 }, zoom: 3.6 };

export const firstCamera = ({ fit = [], maxZoom, padding }: MapProps, size: Size, furthest: number): Camera =>
  cameraFor(fit, { size, padding, maxZoom }, furthest) ?? JAPAN;

/** Carries out a map's `fit` and `show`. `size` is null until the map can be moved. */
export function useSteering(
  { ref, fit = [], maxZoom, padding }: MapProps,
  size: Size | null,
  furthest: number,
  move: (camera: Camera, ms: number) => void,
): void {
  const step = useRef({ zoom: 0, endsAt: 0 });
  useImperativeHandle(ref, () => ({
    show(points, zooms) {
      const camera = size && cameraFor(points, { size, padding, ...zooms }, furthest);
      if (camera) move(camera, GLIDE_MS);
    },
    zoomFrom({ centre, zoom }, steps) {
      const from = Date.now() < step.current.endsAt ? step.current.zoom : zoom;
      step.current = { zoom: Math.max(furthest, from + steps), endsAt: Date.now() + GLIDE_MS };
      move({ centre, zoom: step.current.zoom }, STEP_MS);
    },
  }));

  const fitted = useRef<string>(undefined);
  const wanted = JSON.stringify([maxZoom, fit.map(({ lat, lng }) => [lat, lng])]);
  const follow = useEffectEvent(() => {
    if (!size) return;
    const camera = cameraFor(fit, { size, padding, maxZoom }, furthest);
    if (camera) move(camera, fitted.current === undefined || fitted.current === wanted ? 0 : GLIDE_MS);
    fitted.current = wanted;
  });
  useEffect(() => follow(), [wanted, size?.width, size?.height]);
}
