import { startDeviceHost } from './startDeviceHost';

const [folder, ...allowedOrigins] = process.argv.slice(2);

process.on('disconnect', () => process.exit());
void startDeviceHost(folder, allowedOrigins).then((url) => process.send?.(url));
