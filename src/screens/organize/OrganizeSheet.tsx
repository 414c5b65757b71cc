import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { useT } from '../../i18n';
import { useRead } from '../../queries/read';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/Progress';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Sheet } from '../shared/Sheet';
import { useOrganizeRun } from './organize-run';
import { RunSummary } from './RunSummary';

interface Props {
  ids: string[] | 'all';
  onClose(): void;
}

/** Says what a run would take. Apart from the sheet, so that the library is not counted again after every batch. */
function Outlook({ ids, onStart }: Pick<Props, 'ids'> & { onStart(): void }): ReactElement | null {
  const t = useT();
  const unorganized = useRead('countUnorganized');
  const count = ids === 'all' ? unorganized : ids.length;
  if (count === undefined) return null;
  if (count === 0) return <Text>{t('organize.run.none')}</Text>;
  return (
    <Stack>
      <Text variant="strong">{t(ids === 'all' ? 'organize.run.waiting' : 'organize.run.selected', { count })}</Text>
      <Text tone="muted">{t('organize.run.text')}</Text>
      <Button kind="primary" icon={Sparkles} label={t('organize.run.start')} onPress={onStart} />
    </Stack>
  );
}

/** Organizes a selection, or all that is not yet organized. Closing it cancels; what is done by then stays. */
export function OrganizeSheet({ ids, onClose }: Props): ReactElement {
  const t = useT();
  const { state, start, cancel } = useOrganizeRun();
  const sheet = (content: ReactNode, footer?: ReactNode): ReactElement => (
    <Sheet title={t('organize.run.title')} onClose={onClose} footer={footer}>
      {content}
    </Sheet>
  );

  if (state.kind === 'ready') return sheet(<Outlook ids={ids} onStart={() => start(ids)} />);

  if (state.kind === 'running') {
    const { handled: done = 0, total = 0 } = state.tally ?? {};
    return sheet(
      <Stack gap="sm">
        <Text variant="strong">{total > 0 ? t('organize.run.progress', { done, total }) : t('common.loading')}</Text>
        <ProgressBar label={t('organize.run.title')} done={done} total={total} />
      </Stack>,
      <Button label={t('common.cancel')} busy={state.cancelled} onPress={cancel} />,
    );
  }

  const { left, problem } = state.run;
  return sheet(
    <RunSummary run={state.run} onUseDevice={() => start(left, true)} />,
    <>
      {left.length > 0 && (
        <Button label={t(problem ? 'common.retry' : 'organize.run.resume')} onPress={() => start(left)} />
      )}
      <Button kind="primary" label={t('common.done')} onPress={onClose} />
    </>,
  );
}
