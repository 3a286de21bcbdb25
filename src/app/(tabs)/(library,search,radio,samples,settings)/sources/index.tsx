export { SourcesPage as default } from "~/pages/sources/sources-page";
