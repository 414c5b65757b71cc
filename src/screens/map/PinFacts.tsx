import type { ReactElement } from 'react';
import type { Pin } from '../../core/model';
import { useT } from '../../i18n';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** How exact a pin is, and its coordinates. */
export function PinFacts({ pin: { lat, lng, precision } }: { pin: Pin }): ReactElement {
  const t = useT();
  // Five decimals are a metre, and three a block.
  const decimals = precision === 'exact' ? 5 : 3;
  return (
    <Stack gap="none">
      <Text variant="label" tone={precision === 'exact' ? 'ink' : 'accent'}>
        {t(`map.precision.${precision}`)}
      </Text>
      <Text variant="caption" tone="muted" selectable>
        {`${lat.toFixed(decimals)}, ${lng.toFixed(decimals)}`}
      </Text>
    </Stack>
  );
}
