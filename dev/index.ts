import "@expo/metro-runtime";
import { registerApp } from "~/root";
import { createPreviewPlatform } from "./preview/create-preview-platform";
import { DeveloperPanel } from "./preview/developer-panel";
import { exposePreviewControls } from "./preview/preview-controls";

registerApp(createPreviewPlatform, { Overlay: DeveloperPanel }).then(exposePreviewControls);
