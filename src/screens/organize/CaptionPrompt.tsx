import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { useStatus } from '../../queries/read';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Section } from '../../ui/Group';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { ItemForm } from '../item/form';
import { useBusyAct } from '../shared/act';
import { useLeaveGuard } from '../shared/leave-guard';

const styles = StyleSheet.create({ keep: { alignSelf: 'flex-end', marginTop: space.xs } });

interface Props {
  id: string;
  form: ItemForm;
  /** Called only if the user is entitled to the AI: keeping a caption is free. */
  onKept(): void;
}

/** Asks for the text of a post that is behind a wall, and keeps it as the item's description. */
export function CaptionPrompt({ id, form, onKept }: Props): ReactElement {
  const t = useT();
  const status = useStatus();
  const [act, busy] = useBusyAct();
  const [caption, setCaption] = useState('');
  const [error, setError] = useState<string | null>(null);
  const typed = caption.trim() !== '';
  // The form asks for itself, and one question is enough.
  useLeaveGuard(typed && !form.unsaved);

  async function keep(): Promise<void> {
    const { ok } = await act((api) => api.editItem(id, { description: caption }), setError);
    if (ok && status?.unlocked) onKept();
  }

  return (
    <Section title={t('organize.caption.title')}>
      <Text variant="caption" tone="muted">
        {t('organize.caption.text')}
      </Text>
      <Field
        label={t('organize.caption.field')}
        labelHidden
        lines={3}
        value={caption}
        error={error}
        onChangeText={(text) => {
          setCaption(text);
          setError(null);
        }}
      />
      <Button label={t('organize.caption.save')} disabled={!typed} busy={busy} onPress={keep} style={styles.keep} />
    </Section>
  );
}
