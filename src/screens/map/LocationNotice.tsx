import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { Button } from '../../ui/Button';
import { openLocationSettings } from '../../ui/device/location';
import { Notice } from '../../ui/Notice';
import type { Locator } from './position';

/** Says why there is no position, and how to get one. */
export function LocationNotice({ locator: { problem, dismiss } }: { locator: Locator }): ReactElement | null {
  const t = useT();
  if (!problem) return null;
  const inBrowser = problem === 'denied' && !openLocationSettings;
  return (
    <Notice
      kind="accent"
      icon={LocateOff}
      title={t(`map.location.${problem}.title`)}
      text={t(inBrowser ? 'map.location.deniedInBrowser' : `map.location.${problem}.text`)}
    >
      <Button kind="quiet" label={t('common.close')} onPress={dismiss} />
      {problem === 'denied' && openLocationSettings && (
        <Button label={t('map.location.openSettings')} onPress={openLocationSettings} />
      )}
    </Notice>
  );
}
