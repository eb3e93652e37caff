export { App } from './app';
export { createDeviceServices } from './device-services';
