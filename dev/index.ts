// Entry point of a phone's development build: the real device services, with a store that charges nothing.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createRuntime } from '@/runtime';
import { createDeviceServices } from '@/services/createDeviceServices';

import { getApiUrl } from './getApiUrl';
import { SandboxBilling } from './standIns/sandboxBilling';

const deviceServices = createDeviceServices(getApiUrl());
const runtime = createRuntime({
  ...deviceServices,
  billing: new SandboxBilling(deviceServices.keyValueStore),
});

registerRootComponent(() => createElement(App, { runtime }));
