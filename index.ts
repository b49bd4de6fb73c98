import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createPhoneServices } from './src/platform/createPhoneServices';
import { App } from './src/ui/App';

const services = createPhoneServices();

preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
