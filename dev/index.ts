import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement, type ReactElement, Suspense, use } from 'react';

import { App } from '../App';
import { createDevServices } from './createDevServices';
import { readLaunchOptions } from './launchOptions';

const servicesPromise = readLaunchOptions().then(createDevServices);

function DevApp(): ReactElement {
  return createElement(App, { services: use(servicesPromise) });
}

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
