import { createNativePlatform } from "./src/native/create-native-platform";
import { registerApp } from "./src/root";

registerApp(createNativePlatform);
