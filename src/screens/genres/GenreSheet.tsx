import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import type { Genre } from '../../core/library/genres';
import { useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/device/Confirm';
import { Field } from '../../ui/Field';
import { Section } from '../../ui/Group';
import { Inline } from '../../ui/Stack';
import { TOUCH } from '../../ui/theme';
import { GENRE_COLOURS } from '../../ui/theme/colours';
import { Touchable } from '../../ui/Touchable';
import { useBusyAct } from '../shared/act';
import { GenreBadge, useGenres } from '../shared/genres';
import { Sheet } from '../shared/Sheet';

/** Edits a custom genre, or with null makes one. */
export function GenreSheet({ genre, onClose }: { genre: Genre | null; onClose(): void }): ReactElement {
  const t = useT();
  const confirm = useConfirm();
  const [act, busy] = useBusyAct();
  const taken = [...useGenres().values()].map(({ colour }) => colour);
  const [name, setName] = useState(genre?.name ?? '');
  const [colour, setColour] = useState(
    genre?.colour ?? GENRE_COLOURS.find((free) => !taken.includes(free)) ?? GENRE_COLOURS[0],
  );
  const [error, setError] = useState<string | null>(null);

  async function save(): Promise<void> {
    if ((await act((api) => api.saveGenre({ id: genre?.id, name, colour }), setError)).ok) onClose();
  }

  async function remove({ id, name: stored }: Genre): Promise<void> {
    const question = {
      title: t('genres.deleteGenre', { name: stored }),
      text: t('genres.deleteGenreText'),
      yes: t('common.delete'),
      no: t('common.cancel'),
    };
    if ((await confirm({ ...question, destructive: true })) && (await act((api) => api.deleteGenre(id))).ok) onClose();
  }

  const footer = (
    <>
      {genre && <Button kind="danger" label={t('common.delete')} onPress={() => remove(genre)} />}
      <Button kind="primary" label={t('common.save')} busy={busy} onPress={save} />
    </>
  );
  return (
    <Sheet title={t(genre ? 'genres.editGenre' : 'genres.newGenre')} onClose={onClose} footer={footer}>
      <Field
        label={t('common.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        error={error}
        autoFocus={!genre}
      />
      <Section title={t('genres.colour')}>
        <Inline wrap role="radiogroup" aria-label={t('genres.colour')}>
          {GENRE_COLOURS.map((option, i) => (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === colour}
              aria-label={t('genres.colourNumber', { number: i + 1 })}
              onPress={() => setColour(option)}
            >
              <GenreBadge genre={{ colour: option, icon: option === colour ? Check : Star }} size={TOUCH} />
            </Touchable>
          ))}
        </Inline>
      </Section>
    </Sheet>
  );
}
