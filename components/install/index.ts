export { InstallNotice } from './InstallNotice';
export { InstallSection } from './InstallSection';
