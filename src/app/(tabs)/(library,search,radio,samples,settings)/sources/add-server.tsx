export { AddServerPage as default } from "~/pages/sources/add/add-server-page";
