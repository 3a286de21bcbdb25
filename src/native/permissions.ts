import { Platform } from "react-native";
import {
	check,
	openSettings,
	PERMISSIONS,
	type Permission,
	request,
	type PermissionStatus as SystemStatus,
} from "react-native-permissions";
import type { PermissionName, PermissionStatus, Permissions } from "~/core/platform/device";

const ANDROID_13_API_LEVEL = 33;

/** Null needs no prompt: an iOS app can read its Documents and the directories picked for it. */
const SYSTEM_PERMISSIONS: Record<PermissionName, Permission | null> =
	Platform.OS === "android"
		? {
				audioFiles:
					Platform.Version >= ANDROID_13_API_LEVEL
						? PERMISSIONS.ANDROID.READ_MEDIA_AUDIO
						: PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE,
				microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
			}
		: { audioFiles: null, microphone: PERMISSIONS.IOS.MICROPHONE };

const STATUSES: Record<SystemStatus, PermissionStatus> = {
	granted: "granted",
	limited: "granted",
	denied: "denied",
	blocked: "blocked",
	unavailable: "blocked",
};

async function queryStatus(
	name: PermissionName,
	query: (permission: Permission) => Promise<SystemStatus>,
): Promise<PermissionStatus> {
	const permission = SYSTEM_PERMISSIONS[name];
	return permission === null ? "granted" : STATUSES[await query(permission)];
}

export const permissions: Permissions = {
	// On Android only a request reports "blocked".
	check: (name) => queryStatus(name, check),
	request: (name) => queryStatus(name, request),
	openSystemSettings: () => openSettings(),
};
