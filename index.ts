import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { createPhone } from './src/device/phone';

const { device, HiddenView } = createPhone();

registerRootComponent(createApp(device, [HiddenView]));
