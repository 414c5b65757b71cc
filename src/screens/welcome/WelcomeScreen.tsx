import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useT } from '../../i18n';
import { useStatus } from '../../queries/read';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, themed, TOUCH } from '../../ui/theme';
import type { ScreenProps } from '../routes';
import { useBusyAct } from '../shared/act';
import { JournalPicture } from '../shared/JournalPicture';

const TOUR = [
  ['save', Share2],
  ['map', MapPin],
  ['plan', Route],
] as const;

const useStyles = themed((colours) => ({
  screen: { flex: 1, backgroundColor: colours.paper },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: space.xl },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.xl, paddingVertical: space.lg },
  icon: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colours.accentSoft,
  },
  footer: { paddingVertical: space.lg },
}));

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const t = useT();
  const styles = useStyles();
  const status = useStatus();
  const [act, busy] = useBusyAct();

  async function start(): Promise<void> {
    if ((await act((api) => api.changeSettings({ welcomeSeen: 1 }))).ok) navigation.replace('Tabs');
  }

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.content]}>
        <JournalPicture />
        <Stack gap="xs">
          <Text variant="display" centred role="heading" aria-level={1}>
            {t('common.appName')}
          </Text>
          <Text tone="muted" centred>
            {t('access.welcome.tagline')}
          </Text>
        </Stack>
        <Stack gap="lg">
          {TOUR.map(([step, shape]) => (
            <Inline key={step} gap="lg">
              <View style={styles.icon}>
                <Icon shape={shape} tone="accent" />
              </View>
              <Stack gap="none" fill>
                <Text variant="strong">{t(`access.welcome.${step}`)}</Text>
                <Text variant="caption" tone="muted">
                  {t(`access.welcome.${step}Text`)}
                </Text>
              </Stack>
            </Inline>
          ))}
        </Stack>
      </ScrollView>
      <Stack gap="sm" style={[styles.column, styles.footer]}>
        <Text variant="label" tone="accent" centred>
          {status ? t('access.welcome.trial', { count: status.trial.daysLeft }) : ' '}
        </Text>
        <Button kind="primary" label={t('access.welcome.start')} busy={busy} onPress={start} />
        <Text variant="caption" tone="muted" centred>
          {t('access.welcome.private')}
        </Text>
      </Stack>
    </SafeAreaView>
  );
}
