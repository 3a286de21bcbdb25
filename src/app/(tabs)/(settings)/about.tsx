export { AboutPage as default } from "~/pages/settings/about-page";
