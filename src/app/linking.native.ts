import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../screens/routes';

/** No address opens a screen of the phone app. */
export const linkingFor: (welcomeSeen: boolean) => LinkingOptions<Routes> | undefined = () => undefined;
