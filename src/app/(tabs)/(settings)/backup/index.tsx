export { BackupPage as default } from "~/pages/backup/backup-page";
