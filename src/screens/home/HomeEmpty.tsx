import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useLanguage, useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useNavigator } from '../routes';
import { useBusyAct } from '../shared/act';

interface Props {
  filtered: boolean;
  onClear(): void;
  onPaste(): void;
}

export function HomeEmpty({ filtered, onClear, onPaste }: Props): ReactElement {
  const t = useT();
  const language = useLanguage();
  const navigation = useNavigator();
  const [act, busy] = useBusyAct();

  if (filtered) {
    return (
      <EmptyState icon={SearchX} title={t('home.noMatch')} text={t('home.noMatchText')}>
        <Button label={t('home.showAll')} onPress={onClear} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={MapPinPlus} title={t('home.empty')} text={t('home.emptyText')}>
      <Button kind="primary" icon={ClipboardPaste} label={t('home.pasteUrls')} onPress={onPaste} />
      <Button label={t('home.trySamples')} busy={busy} onPress={() => act((api) => api.addSamples(language))} />
      <Button kind="quiet" label={t('home.import')} onPress={() => navigation.navigate('Import')} />
    </EmptyState>
  );
}
