import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ItemFilter } from '../../core/library/filter';
import { useT } from '../../i18n';
import { IconButton } from '../../ui/IconButton';
import { space } from '../../ui/theme';
import { useNavigator } from '../routes';
import { AddUrlsSheet } from '../share/AddUrlsSheet';
import { useAct } from '../shared/act';
import { CardGrid } from '../shared/CardGrid';
import { Screen } from '../shared/Screen';
import { Filters } from '../shared/Filters';
import { HomeEmpty } from './HomeEmpty';
import { HomeHeader } from './HomeHeader';
import { useSelection } from './selection';
import { SelectionBar, SelectionHeaderActions } from './SelectionBar';

const styles = StyleSheet.create({ add: { position: 'absolute', right: space.lg, bottom: space.lg } });

export function HomeScreen(): ReactElement {
  const t = useT();
  const act = useAct();
  const navigation = useNavigator();
  const selection = useSelection();
  const [filter, setFilter] = useState<ItemFilter>({});
  const [adding, setAdding] = useState(false);
  // Clearing the filters makes a new search field, since the field keeps its own text to answer each key at once.
  const [clearings, setClearings] = useState(0);
  const filtered = Boolean(filter.search || filter.genreId);

  const clear = useCallback(() => {
    setFilter({});
    setClearings((count) => count + 1);
  }, []);

  async function openToVisit(): Promise<void> {
    if ((await act((api) => api.checkFeature('toVisit'))).ok) navigation.navigate('ToVisit');
  }

  const header = useMemo(() => <HomeHeader filter={filter} filtered={filtered} />, [filter, filtered]);
  const empty = useMemo(
    () => <HomeEmpty filtered={filtered} onClear={clear} onPaste={() => setAdding(true)} />,
    [filtered, clear],
  );
  const actions = selection.ids ? (
    <SelectionHeaderActions selection={selection} filter={filter} />
  ) : (
    <>
      <IconButton icon={Flag} label={t('home.toVisit')} onPress={openToVisit} />
      <IconButton icon={ListChecks} label={t('home.select')} onPress={() => selection.set([])} />
    </>
  );

  return (
    <Screen
      kind="tab"
      title={selection.ids ? t('home.selection.count', { count: selection.ids.size }) : t('common.appName')}
      actions={actions}
      scrolls={false}
    >
      <Filters key={clearings} genreId={filter.genreId} onChange={setFilter} />
      <CardGrid filter={filter} selection={selection} header={header} empty={empty} />
      {selection.ids ? (
        <SelectionBar ids={[...selection.ids]} onDone={selection.end} />
      ) : (
        <IconButton
          kind="primary"
          icon={Plus}
          label={t('home.addUrls')}
          onPress={() => setAdding(true)}
          style={styles.add}
        />
      )}
      <AddUrlsSheet open={adding} onClose={() => setAdding(false)} onSaved={clear} />
    </Screen>
  );
}
