export { SourcePage as default } from "~/pages/sources/detail/source-page";
