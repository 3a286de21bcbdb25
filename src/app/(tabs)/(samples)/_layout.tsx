export { TabStack as default } from "~/pages/shell/tab-stack";

export const unstable_settings = { anchor: "samples" };
