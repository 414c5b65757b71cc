import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { Group, Row } from '../../ui/Group';
import type { IconShape } from '../../ui/Icon';
import { Text } from '../../ui/Text';

export interface Figure {
  title: string;
  count: number;
  icon?: IconShape;
  detail?: string;
}

/** Things and how many there are of each. Those of which there are none are left out. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement | null {
  const t = useT();
  const shown = figures.filter(({ count }) => count > 0);
  if (shown.length === 0) return null;
  return (
    <Group>
      {shown.map(({ count, ...row }) => (
        <Row
          key={row.title}
          {...row}
          trailing={<Text variant="strong">{t('transfer.number', { number: count })}</Text>}
        />
      ))}
    </Group>
  );
}
