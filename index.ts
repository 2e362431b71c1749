import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { z } from 'zod';

import { App } from './App';
import { createDeviceServices } from './src/services/deviceServices';

const services = createDeviceServices({
  apiUrl: z.url().parse(process.env.EXPO_PUBLIC_API_URL),
  supportEmail: z.email().parse(process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
});

registerRootComponent(() => createElement(App, { services }));
