import './src/platform/phone/polyfills';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { PhoneApp } from './src/app/phone';

AppRegistry.registerComponent(name, () => PhoneApp);
