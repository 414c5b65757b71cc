// Stands in for the native layer in every Jest test. The libraries' own JavaScript runs wherever it can.
import { afterAll, beforeEach, jest } from '@jest/globals';
import { NativeModules } from 'react-native';
import { device, eraseDevice, networkState, resetDevice } from './device';
import { nativeFiles } from './native-files';
import { nativeNetwork } from './native-network';
import { nativeShell } from './native-shell';
import { nativeSqlite as mockSqlite } from './native-sqlite';
import './screen-libraries';

const emitter = { addListener() {}, removeListeners() {} };

Object.assign(NativeModules, {
  PhoneShell: nativeShell,
  ReactNativeFs: nativeFiles,
  Networking: nativeNetwork,
  RNCNetInfo: { ...emitter, configure() {}, getCurrentState: async () => networkState() },
  AppState: { ...emitter, getConstants: () => ({ initialAppState: device.appState }), getCurrentAppState() {} },
});

jest.mock('react-native-nitro-modules', () => ({ NitroModules: { createHybridObject: () => mockSqlite } }));
jest.unmock('react-native/Libraries/AppState/AppState');

Object.assign(globalThis, {
  XMLHttpRequest: jest.requireActual<{ default: unknown }>('react-native/Libraries/Network/XMLHttpRequest').default,
});

beforeEach(resetDevice);
afterAll(eraseDevice);
