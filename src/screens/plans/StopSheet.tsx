import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { placeName } from '../../core/plans/place';
import { useT } from '../../i18n';
import { useRead } from '../../queries/read';
import { Button } from '../../ui/Button';
import { Group, Row } from '../../ui/Group';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useNavigator } from '../routes';
import { Sheet } from '../shared/Sheet';
import { idsOf, type ShownStop, type StopChanges } from './stop-edits';

interface Props {
  stop: ShownStop;
  stops: ShownStop[];
  changes: StopChanges | undefined;
  onClose(): void;
}

/** A stop's address and note, and a button for all that a drag or a swipe does. It stays open for further moves. */
export function StopSheet({ stop, stops, changes, onClose }: Props): ReactElement {
  const t = useT();
  const navigation = useNavigator();
  const note = useRead('readItemDetail', stop.id)?.note;
  const index = stops.indexOf(stop);

  function moveTo(position: number): void {
    const order = idsOf(stops).filter((id) => id !== stop.id);
    order.splice(position, 0, stop.id);
    void changes?.reorder(order);
  }

  function openItem(): void {
    onClose();
    navigation.navigate('Item', { id: stop.id });
  }

  return (
    <Sheet title={placeName(stop)} onClose={onClose}>
      <Text tone="muted" role="status" aria-live="polite">
        {[t('plans.position', { number: index + 1, total: stops.length }), stop.address].filter(Boolean).join(' · ')}
      </Text>
      {note ? <Text selectable>{note}</Text> : null}
      {changes && (
        <Inline wrap>
          <Button icon={ArrowUp} label={t('plans.moveUp')} disabled={index === 0} onPress={() => moveTo(index - 1)} />
          <Button
            icon={ArrowDown}
            label={t('plans.moveDown')}
            disabled={index === stops.length - 1}
            onPress={() => moveTo(index + 1)}
          />
          <Button icon={ArrowUpToLine} label={t('plans.moveFirst')} disabled={index === 0} onPress={() => moveTo(0)} />
        </Inline>
      )}
      <Group>
        <Row icon={FileText} title={t('plans.openItem')} onPress={openItem} />
        {changes && <Row icon={Trash} tone="danger" title={t('plans.remove')} onPress={() => changes.remove(stop)} />}
      </Group>
    </Sheet>
  );
}
