import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Item } from '../../core/library/item';
import type { FetchProblem } from '../../core/pages/result';
import { useT } from '../../i18n';
import { useFormatDate } from '../../i18n/dates';
import { useOnline } from '../../queries/app';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, TOUCH } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAct } from '../shared/act';
import { useCopy, useOpenLink } from '../shared/outside';

const styles = StyleSheet.create({
  link: { flex: 1, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  url: { flexShrink: 1 },
});

function FetchNotice({ item }: { item: Item }): ReactElement | null {
  const t = useT();
  const act = useAct();
  const online = useOnline();
  if (item.fetchStatus === 'done') return null;
  if (item.fetchStatus === 'pending')
    return <Notice icon={online ? Hourglass : CloudOff} text={t(online ? 'item.pending' : 'item.offline')} />;

  const problem = (item.fetchProblem ?? 'unreadable') as FetchProblem;
  return (
    <Notice icon={CircleAlert} kind="danger" title={t(`item.problem.${problem}`)} text={t('item.linkKept')}>
      <Button icon={RotateCw} label={t('common.retry')} onPress={() => act((api) => api.retryFetch(item.id))} />
    </Notice>
  );
}

/** What stands round the item's title: the day that it was saved, its link, and how its page's fetch stands. */
export function Source({ item, children }: { item: Item; children: ReactNode }): ReactElement {
  const t = useT();
  const formatDate = useFormatDate();
  const openLink = useOpenLink();
  const copy = useCopy();
  return (
    <Stack gap="none">
      <Text variant="caption" tone="muted">
        {t('item.savedOn', { date: formatDate(item.createdAt, 'full') })}
      </Text>
      {children}
      <Inline>
        <Touchable role="link" onPress={() => openLink(item.url)} style={styles.link}>
          <Icon shape={ExternalLink} size={16} tone="accent" />
          <Text variant="label" tone="accent" numberOfLines={1} style={styles.url}>
            {item.url.replace(/^https?:\/\/(www\.)?/i, '')}
          </Text>
        </Touchable>
        <IconButton icon={Copy} tone="muted" label={t('item.copyLink')} onPress={() => copy(item.url)} />
      </Inline>
      <FetchNotice item={item} />
    </Stack>
  );
}
