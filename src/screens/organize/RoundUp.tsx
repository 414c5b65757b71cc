import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ItemEdits } from '../../core/library/edits';
import type { ReplyPlace } from '../../core/organize/contract';
import { useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { CheckRow, Group, Section } from '../../ui/Group';
import { Inline } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { useNavigator } from '../routes';
import { useBusyAct } from '../shared/act';

const styles = StyleSheet.create({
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
    const detail = place.shopName ? (place.address ?? t('organize.roundUp.noAddress')) : undefined;
    const title = place.shopName ?? place.address ?? '';
    return <CheckRow key={key} role="checkbox" title={title} detail={detail} checked={checked} onPress={toggle} />;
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
