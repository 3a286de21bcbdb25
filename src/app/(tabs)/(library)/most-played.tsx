export { MostPlayedPage as default } from "~/pages/listening/listening-pages";
