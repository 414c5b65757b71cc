import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Genre } from '../../core/library/genres';
import { useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Section } from '../../ui/Group';
import { Inline } from '../../ui/Stack';
import { radius, space, TOUCH } from '../../ui/theme';
import { GENRE_COLOURS } from '../../ui/theme/colours';
import { Touchable } from '../../ui/Touchable';
import { useBusyAct } from '../shared/act';
import { GenreBadge, useGenres } from '../shared/genres';
import { useConfirmDelete } from '../shared/questions';
import { Sheet } from '../shared/Sheet';

const styles = StyleSheet.create({ swatch: { padding: space.xs, borderRadius: radius.pill } });

/** Edits a custom genre, or with null makes one. */
export function GenreSheet({ genre, onClose }: { genre: Genre | null; onClose(): void }): ReactElement {
  const t = useT();
  const confirmDelete = useConfirmDelete();
  const [act, busy] = useBusyAct();
  const taken = [...useGenres().values()].map(({ colour }) => colour);
  const [name, setName] = useState(genre?.name ?? '');
  const [colour, setColour] = useState(
    genre?.colour ?? GENRE_COLOURS.find((free) => !taken.includes(free)) ?? GENRE_COLOURS[0],
  );
  const [error, setError] = useState<string | null>(null);
  const unsaved = genre ? name !== genre.name || colour !== genre.colour : name !== '';

  async function save(): Promise<void> {
    if ((await act((api) => api.saveGenre({ id: genre?.id, name, colour }), setError)).ok) onClose();
  }

  async function remove({ id, name: stored }: Genre): Promise<void> {
    const sure = await confirmDelete(t('genres.deleteGenre', { name: stored }), t('genres.deleteGenreText'));
    if (sure && (await act((api) => api.deleteGenre(id))).ok) onClose();
  }

  const footer = (
    <>
      {genre && <Button kind="danger" label={t('common.delete')} onPress={() => remove(genre)} />}
      <Button kind="primary" label={t('common.save')} busy={busy} onPress={save} />
    </>
  );
  return (
    <Sheet
      title={t(genre ? 'genres.editGenre' : 'genres.newGenre')}
      unsaved={unsaved}
      onClose={onClose}
      footer={footer}
    >
      <Field
        label={t('common.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        error={error}
        autoFocus={!genre}
      />
      <Section title={t('genres.colour')}>
        <Inline wrap gap="none" role="radiogroup" aria-label={t('genres.colour')}>
          {GENRE_COLOURS.map((option, i) => (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === colour}
              aria-label={t('genres.colourNumber', { number: i + 1 })}
              onPress={() => setColour(option)}
              style={styles.swatch}
            >
              <GenreBadge genre={{ colour: option, icon: option === colour ? Check : Star }} size={TOUCH - space.sm} />
            </Touchable>
          ))}
        </Inline>
      </Section>
    </Sheet>
  );
}
