export { UpdateNotice } from './update-notice';
export { useOfflineInstallation } from './use-offline-installation';
