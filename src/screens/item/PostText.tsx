import { useState, type ReactElement } from 'react';
import type { Item } from '../../core/library/item';
import { useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Group';
import { Text } from '../../ui/Text';
import { space, themed } from '../../ui/theme';

const FOLDED_LINES = 5;
const FOLDED_LENGTH = 160;

const useStyles = themed((colours) => ({
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: colours.hairline },
  more: { alignSelf: 'flex-start', paddingHorizontal: 0 },
}));

/** The page's description and the text that was shared with the link. */
export function PostText({ item }: { item: Item }): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { description, sharedText, title } = item;
  const text = [description, sharedText !== title && !description.includes(sharedText) && sharedText]
    .filter(Boolean)
    .join('\n\n');
  const long = text.length > FOLDED_LENGTH || text.split('\n').length > FOLDED_LINES;
  if (!text) return null;

  return (
    <Section title={t('item.fromPost')}>
      <Text selectable tone="muted" numberOfLines={long && !open ? FOLDED_LINES : undefined} style={styles.quote}>
        {text}
      </Text>
      {long && (
        <Button
          kind="quiet"
          label={t(open ? 'item.showLess' : 'item.showAll')}
          onPress={() => setOpen(!open)}
          style={styles.more}
        />
      )}
    </Section>
  );
}
