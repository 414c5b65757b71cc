import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { FLOATING, radius, themed } from '../../ui/theme';
import { useNavigator } from '../routes';

const useStyles = themed((colours) => ({
  card: { flexGrow: 0, borderRadius: radius.lg, backgroundColor: colours.surface, boxShadow: FLOATING },
}));

export function NoPins(): ReactElement {
  const t = useT();
  const navigation = useNavigator();
  return (
    <ScrollView style={useStyles().card}>
      <EmptyState icon={MapPin} title={t('map.empty.title')} text={t('map.empty.text')}>
        <Button
          kind="primary"
          label={t('map.empty.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
        />
      </EmptyState>
    </ScrollView>
  );
}

export function NoMatch({ onClear }: { onClear(): void }): ReactElement {
  const t = useT();
  return (
    <Notice kind="accent" icon={SearchX} title={t('map.noMatch')}>
      <Button label={t('map.clearFilters')} onPress={onClear} />
    </Notice>
  );
}
