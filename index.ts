import { startRemoteControl } from "./src/core/remote-control/start-remote-control";
import { createNativePlatform } from "./src/native/create-native-platform";
import { createRemoteHost } from "./src/native/remote/remote-host";
import { createRemoteLabels } from "./src/native/remote/remote-labels";
import { registerApp } from "./src/root";

const servicesPromise = registerApp(createNativePlatform);
startRemoteControl(createRemoteHost(), servicesPromise, createRemoteLabels());
