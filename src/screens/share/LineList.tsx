import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { Text, type Tone } from '../../ui/Text';

const MOST_SHOWN = 20;

export function LineList({ lines, tone }: { lines: string[]; tone: Tone }): ReactElement {
  const t = useT();
  const rest = lines.length > MOST_SHOWN ? [t('share.andMore', { count: lines.length - MOST_SHOWN })] : [];
  return (
    <>
      {[...lines.slice(0, MOST_SHOWN), ...rest].map((line, i) => (
        <Text key={i} variant="caption" tone={tone} numberOfLines={1}>
          {line}
        </Text>
      ))}
    </>
  );
}
