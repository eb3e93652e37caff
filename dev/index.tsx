import { App, createDeviceServices } from '@libreta/mobile/src/root';
import { registerRootComponent } from 'expo';
import { fakeIdentityProvider, TestUserPicker } from './client/test-user-picker';

const services = {
  ...createDeviceServices(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000'),
  identityProvider: fakeIdentityProvider,
};

registerRootComponent(() => <App services={services} signInFooter={<TestUserPicker />} />);
