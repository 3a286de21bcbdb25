export const BACKUP_HREF = "/backup";
export const PAYWALL_HREF = "/backup/subscribe";
export const RESTORE_REPORT_HREF = "/backup/report";
