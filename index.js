import notifee from '@notifee/react-native';
import { AppRegistry, Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createWidgetTaskHandler } from './src/widget/createWidgetTaskHandler';

const services = createDeviceServices();

function DeviceApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);

if (Platform.OS === 'android') {
  registerWidgetTaskHandler(createWidgetTaskHandler(services.storageInstances));
}

// notifee requires a background handler. A reminder needs no background work: its press opens the app.
notifee.onBackgroundEvent(() => Promise.resolve());
