export { SamplesPage as default } from "~/pages/samples/samples-page";
