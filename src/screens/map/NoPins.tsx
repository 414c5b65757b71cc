import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { radius, themed } from '../../ui/theme';
import { useNavigator } from '../routes';
import { floating } from './floating';

const useStyles = themed((colours) => ({
  card: { flexShrink: 1, borderRadius: radius.lg, ...floating(colours) },
}));

export function NoPins(): ReactElement {
  const t = useT();
  const navigation = useNavigator();
  return (
    <View style={useStyles().card}>
      <ScrollView>
        <EmptyState icon={MapPin} title={t('map.empty.title')} text={t('map.empty.text')}>
          <Button
            kind="primary"
            label={t('map.empty.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
          />
        </EmptyState>
      </ScrollView>
    </View>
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
