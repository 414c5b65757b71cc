import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../i18n';
import { useDroppedFiles } from '../../ui/device/files';
import { EmptyState } from '../../ui/EmptyState';
import { radius, space, themed } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { offerFile } from './offered-file';

const useStyles = themed((colours) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colours.scrim,
    pointerEvents: 'none',
  },
  card: { maxWidth: '100%', borderRadius: radius.lg, backgroundColor: colours.paper },
}));

/** Takes a file that is dropped anywhere on the page to Import, which passes a backup on to Restore. */
export function FileDrop({ onDrop }: { onDrop(): void }): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const toast = useToast();
  const over = useDroppedFiles(([file, ...others]) => {
    if (others.length > 0) return toast({ text: t('transfer.drop.several') });
    if (!file) return;
    offerFile('Import', file);
    onDrop();
  });
  if (!over) return null;
  return (
    <View style={styles.scrim}>
      <View style={styles.card}>
        <EmptyState icon={FileDown} title={t('transfer.drop.title')} text={t('transfer.drop.text')} />
      </View>
    </View>
  );
}
