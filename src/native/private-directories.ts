import { DeviceStorage } from "../../modules/device-storage";

const rootUri = DeviceStorage.privateDirectoryUri.replace(/\/$/, "");

export const FILES_DIRECTORY_URI = `${rootUri}/files`;
/** expo-sqlite takes a path, and its default on iOS is the shared Documents directory. */
export const DATABASE_DIRECTORY_PATH = `${rootUri.replace("file://", "")}/database`;
