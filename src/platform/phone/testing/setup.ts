// Stands in for the native layer in every Jest test. The libraries' own JavaScript runs wherever it can.
import { afterAll, beforeEach, jest } from '@jest/globals';
import { Dimensions, NativeModules } from 'react-native';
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

const screen = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: screen, screen });

beforeEach(resetDevice);
afterAll(eraseDevice);
