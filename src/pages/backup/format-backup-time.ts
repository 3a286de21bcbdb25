import { format } from "date-fns/format";

/** "Jan 10, 2027, 1:05 PM". */
export function formatBackupTime(timestamp: number): string {
	return format(timestamp, "PPp");
}
