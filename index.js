import 'react-native-get-random-values';
import { AppRegistry, Platform } from 'react-native';
import { App } from '@/App';
import { nativeDevice } from '@/device/native';
import { name, serverUrl } from './app.json';

// An Android emulator reaches the computer that it runs on at 10.0.2.2.
const developmentUrl = Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://localhost:8000';
const defaultServerUrl = __DEV__ ? developmentUrl : serverUrl;

function Root() {
  return <App device={nativeDevice} defaultServerUrl={defaultServerUrl} />;
}

AppRegistry.registerComponent(name, () => Root);
