import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ItemEdits } from '../../core/library/edits';
import type { ReplyPlace } from '../../core/organize/contract';
import { useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { Group, Section } from '../../ui/Group';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';
import { useNavigator } from '../routes';
import { useBusyAct } from '../shared/act';

const styles = StyleSheet.create({
  place: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  actions: { justifyContent: 'space-between', marginTop: space.xs },
});

const keyOf = ({ shopName, address }: ReplyPlace): string => `${shopName}\n${address}`;

interface Props {
  id: string;
  places: ReplyPlace[];
  unsaved: ItemEdits;
}

/** The places of a post that names several, to tick and add. */
export function RoundUp({ id, places, unsaved }: Props): ReactElement {
  const t = useT();
  const toast = useToast();
  const navigation = useNavigator();
  const [act, busy] = useBusyAct();
  const [keys, setKeys] = useState<string[]>([]);
  const ticked = places.filter((place) => keys.includes(keyOf(place)));

  async function add(): Promise<void> {
    const outcome = await act((api) => api.addPlaces(id, ticked, unsaved));
    if (!outcome.ok) return;
    const { added, waiting } = outcome.value;
    if (added > 0) toast({ text: t('organize.roundUp.added', { count: added }) });
    if (waiting > 0) navigation.navigate('Paywall', { feature: 'saves' });
  }

  function row(place: ReplyPlace): ReactElement {
    const key = keyOf(place);
    const checked = keys.includes(key);
    const toggle = (): void => setKeys(checked ? keys.filter((other) => other !== key) : [...keys, key]);
    return (
      <Touchable key={key} role="checkbox" aria-checked={checked} onPress={toggle} style={styles.place}>
        <Icon shape={checked ? SquareCheck : Square} tone={checked ? 'accent' : 'muted'} />
        <Stack gap="none" fill>
          <Text variant="strong">{place.shopName ?? place.address}</Text>
          {place.shopName ? (
            <Text variant="caption" tone="muted">
              {place.address ?? t('organize.roundUp.noAddress')}
            </Text>
          ) : null}
        </Stack>
      </Touchable>
    );
  }

  const count = ticked.length;
  return (
    <Section title={t('organize.roundUp.found', { count: places.length })}>
      <Group>{places.map(row)}</Group>
      <Inline wrap style={styles.actions}>
        <Button kind="quiet" label={t('organize.roundUp.tickAll')} onPress={() => setKeys(places.map(keyOf))} />
        <Button
          kind="primary"
          label={count > 0 ? t('organize.roundUp.add', { count }) : t('organize.roundUp.addTicked')}
          disabled={count === 0}
          busy={busy}
          onPress={add}
        />
      </Inline>
    </Section>
  );
}
