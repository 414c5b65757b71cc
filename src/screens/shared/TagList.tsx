import Hash from 'lucide-react-native/icons/hash';
import { useState, type ReactElement } from 'react';
import type { Tag } from '../../core/library/tags';
import { fold } from '../../core/text/fold';
import { tagName } from '../../core/text/tidy';
import { useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { Group, Row } from '../../ui/Group';
import { Stack } from '../../ui/Stack';
import { SearchField } from './SearchField';

const PAGE = 30;
const FEW = 8;

/** Tags with their counts, and a search field once there are more than a few. */
export function TagList({ tags, onPress }: { tags: Tag[]; onPress(tag: Tag): void }): ReactElement {
  const t = useT();
  const [typed, setTyped] = useState('');
  const [limit, setLimit] = useState(PAGE);
  const sought = fold(tagName(typed));
  const found = sought ? tags.filter(({ name }) => fold(name).includes(sought)) : tags;
  return (
    <Stack gap="sm">
      {(tags.length > FEW || typed !== '') && (
        <SearchField label={t('genres.findTag')} value={typed} onChange={setTyped} />
      )}
      {found.length > 0 && (
        <Group>
          {found.slice(0, limit).map((tag) => (
            <Row
              key={tag.id}
              icon={Hash}
              title={tag.name}
              detail={t('common.items', { count: tag.count })}
              onPress={() => onPress(tag)}
            />
          ))}
        </Group>
      )}
      {found.length > limit && <Button label={t('common.showMore')} onPress={() => setLimit(limit + PAGE)} />}
    </Stack>
  );
}
