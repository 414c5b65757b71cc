import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { legsOf, type Distance } from '../../core/plans/route';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, themed } from '../../ui/theme';
import { useDirections } from './directions';
import { idsOf, type ShownStop, type StopChanges } from './stop-edits';
import { StopRow } from './StopRow';
import { useFormatDistance } from './wording';

interface Props {
  stops: ShownStop[];
  changes: StopChanges | undefined;
  /** Scrolled when a stop is dragged to its edge. */
  scroll: AnimatedRef<Animated.ScrollView>;
  onOpen(id: string): void;
  onTick?(stop: ShownStop): void;
}

/** Far enough not to be a slip of the thumb. */
const SWIPE_TO_REMOVE = 96;
/** A handle is only for dragging, so a finger that is already moving as it lands still takes hold. */
const QUICK_START = 1000;

const useStyles = themed((colours) => ({
  swiped: { borderRadius: radius.md },
  bin: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: radius.md,
    backgroundColor: colours.dangerSoft,
  },
  leg: { minHeight: 28, paddingLeft: space.lg },
}));

interface SwipeProps {
  onRemove?(): Promise<boolean>;
  onSwiping(swiping: boolean): void;
  children: ReactElement;
}

function SwipeToRemove({ onRemove, onSwiping, children }: SwipeProps): ReactElement {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  const settle = (): void => void setTimeout(() => onSwiping(false));
  return (
    <Swipeable
      ref={row}
      enabled={onRemove !== undefined}
      rightThreshold={SWIPE_TO_REMOVE}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableWillClose={settle}
      onSwipeableWillOpen={() => {
        settle();
        void onRemove?.().finally(() => row.current?.close());
      }}
      containerStyle={styles.swiped}
      renderRightActions={() => (
        <View style={styles.bin}>
          <Icon shape={Trash} tone="danger" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

function Leg({ distance }: { distance: Distance | null | undefined }): ReactElement {
  const styles = useStyles();
  const formatDistance = useFormatDistance();
  return (
    <Inline gap="md" style={styles.leg}>
      {distance && (
        <>
          <Icon shape={ArrowDown} size={14} tone="muted" />
          <Text testID="leg" variant="caption" tone="muted">
            {formatDistance(distance)}
          </Text>
        </>
      )}
    </Inline>
  );
}

/** The stops, with the distance on from each. Drag one by its handle to move it; swipe it away to remove it. */
export function StopList({ stops, changes, scroll, onOpen, onTick }: Props): ReactElement {
  // The list keeps a dropped stop where it fell, so it starts afresh if that order could not be saved.
  const [refusals, setRefusals] = useState(0);
  const swiping = useRef(false);
  const directions = useDirections();
  const legs = legsOf(stops);
  const next = onTick && stops.find((stop) => !stop.visited);

  /** A mouse ends a swipe with a click on whatever it held. */
  const unlessSwiping = (run: () => void) => () => void (swiping.current || run());

  async function drop(order: ShownStop[]): Promise<void> {
    if (!(await changes?.reorder(idsOf(order)))) setRefusals((count) => count + 1);
  }

  return (
    <Sortable.Grid
      key={refusals}
      data={stops}
      customHandle
      sortEnabled={changes !== undefined}
      scrollableRef={scroll}
      overDrag="vertical"
      dragActivationDelay={0}
      dragActivationFailOffset={QUICK_START}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      inactiveItemOpacity={0.7}
      onDragEnd={({ data, fromIndex, toIndex }) => void (fromIndex !== toIndex && drop(data))}
      renderItem={({ item: stop, index }) => (
        <View>
          <SwipeToRemove
            onSwiping={(now) => (swiping.current = now)}
            onRemove={changes && (() => changes.remove(stop))}
          >
            <StopRow
              stop={stop}
              onOpen={unlessSwiping(() => onOpen(stop.id))}
              onTick={onTick && unlessSwiping(() => onTick(stop))}
              onDirections={unlessSwiping(() => directions(stop))}
              number={index + 1}
              isNext={stop.id === next?.id}
              movable={!!changes}
            />
          </SwipeToRemove>
          <Leg distance={legs[index]} />
        </View>
      )}
    />
  );
}
