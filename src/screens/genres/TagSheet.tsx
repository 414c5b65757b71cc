import { useState, type ReactElement } from 'react';
import type { Tag } from '../../core/library/tags';
import { useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/device/Confirm';
import { Field } from '../../ui/Field';
import { Section } from '../../ui/Group';
import { useBusyAct } from '../shared/act';
import { useConfirmDelete } from '../shared/questions';
import { Sheet } from '../shared/Sheet';
import { TagList } from '../shared/TagList';

export function TagSheet({ tag, tags, onClose }: { tag: Tag; tags: Tag[]; onClose(): void }): ReactElement {
  const t = useT();
  const confirm = useConfirm();
  const confirmDelete = useConfirmDelete();
  const [act, busy] = useBusyAct();
  const [name, setName] = useState(tag.name);
  const [error, setError] = useState<string | null>(null);
  const others = tags.filter(({ id }) => id !== tag.id);

  async function merge(into: Pick<Tag, 'id' | 'name'>): Promise<void> {
    const names = { from: tag.name, into: into.name };
    const question = {
      title: t('genres.mergeTitle', names),
      text: t('genres.mergeText', names),
      yes: t('genres.merge'),
      no: t('common.cancel'),
    };
    if ((await confirm(question)) && (await act((api) => api.mergeTags(tag.id, into.id))).ok) onClose();
  }

  async function rename(): Promise<void> {
    const outcome = await act((api) => api.renameTag(tag.id, name), setError);
    if (!outcome.ok) return;
    if (outcome.value) await merge(outcome.value);
    else onClose();
  }

  async function remove(): Promise<void> {
    const sure = await confirmDelete(t('genres.deleteTag', { name: tag.name }), t('genres.deleteTagText'));
    if (sure && (await act((api) => api.deleteTag(tag.id))).ok) onClose();
  }

  const footer = (
    <>
      <Button kind="danger" label={t('common.delete')} onPress={remove} />
      <Button kind="primary" label={t('genres.rename')} disabled={name === tag.name} busy={busy} onPress={rename} />
    </>
  );
  return (
    <Sheet title={t('genres.editTag')} unsaved={name !== tag.name} onClose={onClose} footer={footer}>
      <Field
        label={t('common.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={rename}
        error={error}
        autoCapitalize="none"
      />
      {others.length > 0 && (
        <Section title={t('genres.mergeInto')}>
          <TagList tags={others} onPress={merge} />
        </Section>
      )}
    </Sheet>
  );
}
