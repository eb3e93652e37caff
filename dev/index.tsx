import { App, createDeviceServices } from '@libreta/mobile/src/root';
import '@libreta/mobile/src/root/register-background-tasks';
import { registerRootComponent } from 'expo';
import { fakeCalendarGrantProvider } from './client/fake-calendar-grant-provider';
import { fakeIdentityProvider, TestUserPicker } from './client/test-user-picker';

const services = {
  ...createDeviceServices(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000'),
  identityProvider: fakeIdentityProvider,
  calendarGrantProvider: fakeCalendarGrantProvider,
};

registerRootComponent(() => <App services={services} signInFooter={<TestUserPicker />} />);
