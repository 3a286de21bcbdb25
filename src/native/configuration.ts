import Constants from "expo-constants";
import { Platform } from "react-native";
import type { Configuration } from "~/core/platform/configuration";
import { createOAuthClients } from "./oauth-clients";

export function createConfiguration(): Configuration {
	const operatingSystem = Platform.OS === "ios" ? "ios" : "android";
	return {
		operatingSystem,
		operatingSystemVersion: String(Platform.Version),
		appVersion: Constants.expoConfig?.version ?? "unknown",
		apiUrl: process.env.EXPO_PUBLIC_API_URL || null,
		oauthClients: createOAuthClients(operatingSystem),
		getProviderBaseUrl: (hostname) => `https://${hostname}`,
	};
}
