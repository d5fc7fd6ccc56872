/** A phone build is installed, with all its files and with storage that lasts. */
export const keepOffline = (): void => {};

export const needsHomeScreen = (): boolean => false;
