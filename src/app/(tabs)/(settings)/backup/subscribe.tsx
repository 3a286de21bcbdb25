export { PaywallPage as default } from "~/pages/backup/paywall-page";
