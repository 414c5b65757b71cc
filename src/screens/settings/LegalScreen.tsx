import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { ScreenProps } from '../routes';
import { Screen } from '../shared/Screen';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const t = useT();
  const page = t(route.params.page === 'terms' ? 'legal.terms' : 'legal.privacy', { returnObjects: true });
  return (
    <Screen title={page.title}>
      {Object.values(page.parts).map(({ title, text }) => (
        // Focusable, so that a keyboard can scroll a page that has no controls.
        <Stack key={title} gap="xs" tabIndex={0}>
          <Text variant="strong" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text selectable>{text}</Text>
        </Stack>
      ))}
    </Screen>
  );
}
