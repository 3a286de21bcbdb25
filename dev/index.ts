import "@expo/metro-runtime";
import { runInBackground } from "~/core/utilities/async";
import { registerApp } from "~/root";
import { createPreviewPlatform } from "./preview/create-preview-platform";
import { DeveloperPanel } from "./preview/developer-panel";
import { exposePreviewControls } from "./preview/preview-controls";

const servicesPromise = registerApp(createPreviewPlatform, { Overlay: DeveloperPanel });
runInBackground("Exposing the preview controls", servicesPromise.then(exposePreviewControls));
