import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/bootstrap/App';
import { createNativeServices } from './src/bootstrap/native-services';

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
