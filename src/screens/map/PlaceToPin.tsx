import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { URLSearchParams } from 'whatwg-url-minimum';
import type { Card } from '../../core/library/cards';
import { mapLinkTo } from '../../core/links/map/write';
import { placeName } from '../../core/plans/place';
import { useT } from '../../i18n';
import { Chip } from '../../ui/Chip';
import { column, space } from '../../ui/theme';
import { useTravel } from '../plans/directions';
import { ItemRow } from '../shared/ItemRow';
import { useOpenLink } from '../shared/outside';

const styles = StyleSheet.create({
  column: { ...column, paddingHorizontal: space.lg },
});

const appleSearchFor = (...words: (string | undefined)[]): string =>
  `https://maps.apple.com/?${new URLSearchParams({ q: words.filter(Boolean).join(', ') })}`;

/** The place whose pin is being chosen, with a way to look it up in the map app and bring back its link. */
export function PlaceToPin({ card, onPress }: { card: Card; onPress?(): void }): ReactElement {
  const t = useT();
  const openLink = useOpenLink();
  const address = card.address ?? undefined;
  const name = card.shopName ?? (address ? undefined : card.title);
  const { app } = useTravel();
  const lookUp = (): void => openLink(app === 'apple' ? appleSearchFor(name, address) : mapLinkTo({ name, address }));
  return (
    <View style={styles.column}>
      <ItemRow
        card={card}
        title={placeName(card)}
        detail={address}
        onPress={onPress}
        trailing={
          <Chip
            icon={ExternalLink}
            label={t('map.lookUp')}
            fullLabel={t('map.lookUpInFull', { app: t(`plans.apps.${app}`) })}
            onPress={lookUp}
          />
        }
      />
    </View>
  );
}
