export { EnrichPage as default } from "~/pages/enrich/enrich-page";
