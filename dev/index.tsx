import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createPhoneServices } from '../src/platform/createPhoneServices';
import { App } from '../src/ui/App';
import { applyFontScaleParameter, createBrowserStandIns } from './browserStandIns';

const services = { ...createPhoneServices(), ...(Platform.OS === 'web' && createBrowserStandIns()) };

if (Platform.OS === 'web') applyFontScaleParameter();
registerRootComponent(() => <App services={services} />);
