export { TabShell as default } from "~/pages/shell/tab-shell";
