import { DeviceStorage } from "../../modules/device-storage";

const rootUri = DeviceStorage.privateDirectoryUri.replace(/\/$/, "");

export const FILES_DIRECTORY_URI = `${rootUri}/files`;
/** The default directory of expo-sqlite on iOS is in the shared Documents directory. */
export const DATABASE_DIRECTORY_URI = `${rootUri}/database`;
