export { AddCloudPage as default } from "~/pages/sources/add/add-cloud-page";
