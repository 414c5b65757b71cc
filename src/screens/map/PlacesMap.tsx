import MapIcon from 'lucide-react-native/icons/map';
import { startTransition, useDeferredValue, useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useLanguage, useT } from '../../i18n';
import { useApp, useOnline } from '../../queries/app';
import { useSteadyRead } from '../../queries/read';
import { HAS_BUNDLED_MAP } from '../../ui/map/host';
import type { MapProps, MapView } from '../../ui/map/props';
import { loadedOnUse } from '../../ui/loaded-on-use';
import { Notice } from '../../ui/Notice';
import { space, themed } from '../../ui/theme';

const MapCanvas = loadedOnUse(async () => (await import('../../ui/map/MapCanvas')).MapCanvas);

type FromTheApp = 'label' | 'streetStyleUrl' | 'online' | 'names' | 'onUnavailable';
type Optional = 'interactive' | 'onView';

interface Props extends Omit<MapProps, FromTheApp | Optional>, Partial<Pick<MapProps, Optional>> {
  /** It has no size of its own. */
  style?: StyleProp<ViewStyle>;
}

const useStyles = themed((colours) => ({
  frame: { overflow: 'hidden', backgroundColor: colours.sunken },
  explanation: { alignSelf: 'center', width: '100%', maxWidth: 420, padding: space.sm },
}));

/** A map, which is loaded when first shown. Where there can be none, it says why. */
export function PlacesMap({ style, interactive = true, onView, ...map }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { hasMap, mapStyleUrl } = useApp().config;
  const online = useOnline();
  const [canDraw, setCanDraw] = useState(true);
  const [view, setView] = useState<MapView | null>(null);
  // Making a map is slow, so the screen round it is drawn first.
  const due = useDeferredValue(true, false);
  const names = useSteadyRead('listMapNames', view, useLanguage());

  return (
    <View style={[styles.frame, style]}>
      {hasMap && canDraw ? (
        due && (
          <MapCanvas
            {...{ ...map, interactive, online, names }}
            label={t('common.tabs.Map')}
            streetStyleUrl={mapStyleUrl}
            onView={(next) => {
              if (HAS_BUNDLED_MAP) startTransition(() => setView(next));
              onView?.(next);
            }}
            onUnavailable={() => setCanDraw(false)}
          />
        )
      ) : (
        <View style={styles.explanation}>
          <Notice icon={MapIcon} title={t('map.noMap')} text={t(hasMap ? 'map.noWebGl' : 'map.noKey')} />
        </View>
      )}
    </View>
  );
}
