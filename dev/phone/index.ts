// A development build's entry point: the real phone, with the fake store.
import { registerRootComponent } from 'expo';
import { createApp } from '../../App';
import { createPhone } from '../../src/device/phone';
import { withFakeStore } from '../panel/withFakeStore';

const phone = createPhone();
const { device, Panel } = withFakeStore(phone.device);

registerRootComponent(createApp(device, [phone.HiddenView, Panel]));
