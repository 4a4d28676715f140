import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createRuntime } from '@/runtime';
import { createDeviceServices } from '@/services/createDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

const runtime = createRuntime(createDeviceServices(apiUrl));

registerRootComponent(() => createElement(App, { runtime }));
