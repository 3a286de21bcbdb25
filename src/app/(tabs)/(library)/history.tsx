export { HistoryPage as default } from "~/pages/listening/listening-pages";
