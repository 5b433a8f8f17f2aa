import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createExpoServices } from './src/services/device/createExpoServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's URL when the app is bundled");
}

const services = createExpoServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
