import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { Group, Row } from '../../ui/Group';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { useNavigator } from '../routes';
import { useBusyAct } from '../shared/act';
import { Sheet } from '../shared/Sheet';

export function DeleteAllSheet({ lastBackup, onClose }: { lastBackup: string; onClose(): void }): ReactElement {
  const t = useT();
  const toast = useToast();
  const navigation = useNavigator();
  const [act, busy] = useBusyAct();

  async function deleteAll(): Promise<void> {
    if (!(await act((api) => api.deleteAllData())).ok) return;
    onClose();
    toast({ text: t('settings.deletedAll') });
  }

  const footer = (
    <>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button kind="danger" label={t('settings.deleteEverything')} busy={busy} onPress={deleteAll} />
    </>
  );
  return (
    <Sheet title={t('settings.deleteAll')} onClose={onClose} footer={footer}>
      <Text>{t('settings.deleteAllText')}</Text>
      <Group>
        <Row
          icon={Archive}
          title={t('settings.backUpFirst')}
          detail={lastBackup}
          onPress={() => navigation.navigate('Backup')}
        />
      </Group>
    </Sheet>
  );
}
