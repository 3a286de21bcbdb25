export { RestoreReportPage as default } from "~/pages/backup/restore-report-page";
