export type Unsubscribe = () => void;

export interface Clock {
	/** Epoch milliseconds. */
	now(): number;
	/** Returns a function that cancels the timer. */
	setTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export type NetworkType = "none" | "wifi" | "cellular";

export interface NetworkMonitor {
	/** "wifi" is any local network, with or without internet access. */
	getNetworkType(): Promise<NetworkType>;
	subscribe(listener: (networkType: NetworkType) => void): Unsubscribe;
}

export interface AppLifecycle {
	subscribeToForeground(listener: () => void): Unsubscribe;
}

/** "auto" is the phone's own color scheme. */
export type ColorScheme = "light" | "dark" | "auto";

export interface SystemAppearance {
	/** Sets the colors of what the system draws for the app, such as pickers and text menus. */
	setColorScheme(colorScheme: ColorScheme): void;
}

export type PermissionName = "audioFiles" | "microphone";

/** "denied" can be requested again; "blocked" changes only in the system settings. */
export type PermissionStatus = "granted" | "denied" | "blocked";

export interface Permissions {
	check(name: PermissionName): Promise<PermissionStatus>;
	request(name: PermissionName): Promise<PermissionStatus>;
	openSystemSettings(): Promise<void>;
}

export interface RandomSource {
	/** Cryptographically secure. */
	getRandomBytes(byteCount: number): Uint8Array;
}

export interface OAuthBrowser {
	/** Returns the URL that the provider redirected to, or null when the user closes the browser. */
	authorize(authorizationUrl: string, redirectUri: string): Promise<string | null>;
}
