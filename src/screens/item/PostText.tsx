import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Item } from '../../core/library/item';
import { useT } from '../../i18n';
import { useFormatDate } from '../../i18n/dates';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Group';
import { Text } from '../../ui/Text';

const FOLDED_LINES = 5;
const FOLDED_LENGTH = 160;

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start', paddingHorizontal: 0 } });

/** The page's description and the text that was shared with the link. */
export function PostText({ item }: { item: Item }): ReactElement {
  const t = useT();
  const formatDate = useFormatDate();
  const [open, setOpen] = useState(false);
  const { description, sharedText, title } = item;
  const text = [description, sharedText !== title && !description.includes(sharedText) && sharedText]
    .filter(Boolean)
    .join('\n\n');
  const long = text.length > FOLDED_LENGTH || text.split('\n').length > FOLDED_LINES;

  return (
    <>
      {text ? (
        <Section title={t('item.fromPost')}>
          <Text selectable numberOfLines={long && !open ? FOLDED_LINES : undefined}>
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
      ) : null}
      <Text variant="caption" tone="muted" centred>
        {t('item.savedOn', { date: formatDate(item.createdAt) })}
      </Text>
    </>
  );
}
