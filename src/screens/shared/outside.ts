import { Linking } from 'react-native';
import { isWebLink } from '../../core/links/url';
import { useT } from '../../i18n';
import { copyText } from '../../ui/device/clipboard';
import { useToast } from '../../ui/Toast';

/** Opens a link in the browser or in the app that owns it. Only http(s) is ever opened. */
export function useOpenLink(): (url: string) => void {
  const t = useT();
  const toast = useToast();
  const fail = (): void => toast({ text: t('common.cannotOpen') });
  return (url) => (isWebLink(url) ? void Linking.openURL(url).catch(fail) : fail());
}

export function useCopy(): (text: string) => void {
  const t = useT();
  const toast = useToast();
  return (text) =>
    void copyText(text).then(
      () => toast({ text: t('common.copied') }),
      () => toast({ text: t('common.cannotCopy') }),
    );
}
