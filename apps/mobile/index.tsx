import { registerRootComponent } from 'expo';
import { createGoogleProviders } from './src/features/auth';
import { App, createDeviceServices } from './src/root';
import './src/root/register-background-tasks';

const deviceServices = createDeviceServices(process.env.EXPO_PUBLIC_SERVER_URL);
const services = { ...deviceServices, ...createGoogleProviders(deviceServices) };

registerRootComponent(() => <App services={services} />);
