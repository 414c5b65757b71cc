import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { Genre } from '../../core/library/genres';
import type { Tag } from '../../core/library/tags';
import { useT } from '../../i18n';
import { useRead } from '../../queries/read';
import { Group, Row, Section } from '../../ui/Group';
import { Text } from '../../ui/Text';
import { useAct } from '../shared/act';
import { GenreBadge, useGenres } from '../shared/genres';
import { Screen } from '../shared/Screen';
import { GenreSheet } from './GenreSheet';
import { TagList } from '../shared/TagList';
import { TagSheet } from './TagSheet';

export function GenresScreen(): ReactElement {
  const t = useT();
  const act = useAct();
  const genres = [...useGenres().values()];
  const counts = useRead('countItemsByGenre');
  const tags = useRead('listTags');
  const [editing, setEditing] = useState<{ genre: Genre | null } | { tag: Tag }>();
  const close = (): void => setEditing(undefined);

  async function editGenre(genre: Genre | null): Promise<void> {
    if ((await act((api) => api.checkFeature('customGenres'))).ok) setEditing({ genre });
  }

  return (
    <Screen title={t('genres.title')}>
      <Section title={t('genres.genres')}>
        <Group>
          {genres.map((genre) => (
            <Row
              key={genre.id}
              title={genre.label}
              detail={t('common.items', { count: counts?.[genre.id] ?? 0 })}
              leading={<GenreBadge genre={genre} size={28} />}
              onPress={genre.builtIn ? undefined : () => editGenre(genre)}
            />
          ))}
          <Row icon={Plus} tone="accent" title={t('genres.newGenre')} trailing={null} onPress={() => editGenre(null)} />
        </Group>
      </Section>
      <Section title={t('genres.tags')}>
        {tags?.length === 0 ? (
          <Text tone="muted">{t('genres.noTags')}</Text>
        ) : (
          <TagList tags={tags ?? []} onPress={(tag) => setEditing({ tag })} />
        )}
      </Section>
      {editing &&
        ('tag' in editing ? (
          <TagSheet tag={editing.tag} tags={tags ?? []} onClose={close} />
        ) : (
          <GenreSheet genre={editing.genre} onClose={close} />
        ))}
    </Screen>
  );
}
