export { NotFoundPage as default } from "~/pages/shell/not-found-page";
