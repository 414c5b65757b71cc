import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { LIMITS } from '../../core/model';
import { readPasted } from '../../core/saving/pasted';
import { useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { readClipboard } from '../../ui/device/clipboard';
import { Field } from '../../ui/Field';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { useBusyAct } from '../shared/act';
import { useKeptState } from '../shared/kept-state';
import { Sheet } from '../shared/Sheet';
import { useArrivals } from './arrivals';
import { LineList } from './LineList';

interface Props {
  /** It stays mounted while closed, and so keeps what was typed. */
  open: boolean;
  onClose(): void;
  onSaved(): void;
}

export function AddUrlsSheet({ open, onClose, onSaved }: Props): ReactElement | null {
  const t = useT();
  const toast = useToast();
  const arrivals = useArrivals();
  const [act, busy] = useBusyAct();
  const [text, setText] = useKeptState('links', '');
  const settledText = useDeferredValue(text);
  const { links, linklessLines, linesKept } = useMemo(() => readPasted(settledText), [settledText]);
  if (!open) return null;

  async function save(): Promise<void> {
    const outcome = await act((api) => api.saveLinks(readPasted(text).links));
    if (!outcome.ok) return;
    const receipt = outcome.value;
    setText('');
    onClose();
    onSaved();
    if (receipt.saved === receipt.links.length && receipt.overflow.length === 0)
      toast({ text: t('share.saved', { count: receipt.saved }) });
    else arrivals.show(receipt);
  }

  const paste = (): void =>
    void readClipboard().then(
      (pasted) => setText((typed) => (typed ? `${typed}\n${pasted}` : pasted)),
      () => toast({ text: t('share.cannotPaste') }),
    );

  const footer = (
    <>
      <Button icon={ClipboardPaste} label={t('share.paste')} onPress={paste} />
      <Button kind="primary" label={t('common.save')} disabled={links.length === 0} busy={busy} onPress={save} />
    </>
  );

  return (
    <Sheet title={t('home.addUrls')} onClose={onClose} footer={footer}>
      <Field
        label={t('share.links')}
        labelHidden
        placeholder={t('share.linksHint')}
        lines={5}
        value={text}
        onChangeText={setText}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Stack gap="xs" role="status">
        <Text variant="label" tone={links.length > 0 ? 'success' : 'muted'}>
          {t('share.valid', { count: links.length })}
        </Text>
        {links.length > LIMITS.linksPerBatch && (
          <Text variant="caption">{t('share.batchLimit', { limit: LIMITS.linksPerBatch })}</Text>
        )}
        {linklessLines.length > 0 && (
          <Text variant="caption" tone="muted">
            {t(linesKept ? 'share.keptAsText' : 'share.invalid')}
          </Text>
        )}
        <LineList lines={linklessLines} tone="danger" />
      </Stack>
    </Sheet>
  );
}
