import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BACKUP_HREF } from "./routes";

/** Unlike Redirect, it reuses the Backup screen that is already in the stack. */
export function ReturnToBackup(): null {
	useFocusEffect(useCallback(() => router.dismissTo(BACKUP_HREF), []));
	return null;
}
