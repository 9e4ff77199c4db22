// A phone app is already installed.
export const InstallNotice = (): null => null;
export const InstallSection = (): null => null;
