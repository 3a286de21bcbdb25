export { RadioPage as default } from "~/pages/radio/radio-page";
