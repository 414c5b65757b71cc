import { useEffect, useRef, useState } from 'react';
import { PanResponder, type ViewProps } from 'react-native';

const NOTICED = 12;
const FAR_ENOUGH = 40;
/** A browser would take the swipe for Back, or for selecting text. A phone ignores both. */
const KEEPS_SIDEWAYS_TOUCHES: object = { touchAction: 'pan-y', userSelect: 'none' };

/** Props for a view that turns a page on when swiped to the left, and back when swiped to the right. */
export function useSideSwipe(turn: (pages: number) => void): ViewProps {
  const latest = useRef(turn);
  useEffect(() => void (latest.current = turn));
  // Made once, since a responder keeps the state of the swipe under way.
  const [responder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.abs(dx) > Math.max(NOTICED, 2 * Math.abs(dy)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: (_, { dx }) => Math.abs(dx) >= FAR_ENOUGH && latest.current(-Math.sign(dx)),
    }),
  );
  return { ...responder.panHandlers, style: KEEPS_SIDEWAYS_TOUCHES };
}
