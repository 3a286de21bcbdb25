export { DirectoriesPage as default } from "~/pages/sources/directories/directories-page";
