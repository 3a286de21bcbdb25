export { LicensesPage as default } from "~/pages/settings/licenses-page";
