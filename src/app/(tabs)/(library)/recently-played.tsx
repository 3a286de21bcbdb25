export { RecentlyPlayedPage as default } from "~/pages/listening/listening-pages";
