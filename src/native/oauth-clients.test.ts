import { afterEach, expect, it, jest } from "@jest/globals";
import { createOAuthClients } from "./oauth-clients";

function setVariables(variables: Record<string, string>): void {
	jest.replaceProperty(process, "env", { NODE_ENV: "test", ...variables });
}

afterEach(() => {
	jest.restoreAllMocks();
});

it("has no client for an empty variable", () => {
	setVariables({ EXPO_PUBLIC_DROPBOX_CLIENT_ID: "" });
	expect(createOAuthClients("android")).toEqual({});
});

it.each(["android", "ios"] as const)("uses Google's client for %s", (operatingSystem) => {
	setVariables({
		EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: "android",
		EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "ios",
	});
	expect(createOAuthClients(operatingSystem).googleDrive?.clientId).toBe(operatingSystem);
});

it("has no Box client without its secret", () => {
	setVariables({ EXPO_PUBLIC_BOX_CLIENT_ID: "box" });
	expect(createOAuthClients("ios")).toEqual({});
});

it("gives the secret to Box alone", () => {
	setVariables({
		EXPO_PUBLIC_BOX_CLIENT_ID: "box",
		EXPO_PUBLIC_BOX_CLIENT_SECRET: "secret",
		EXPO_PUBLIC_DROPBOX_CLIENT_ID: "dropbox",
	});
	expect(createOAuthClients("ios")).toEqual({
		box: { clientId: "box", clientSecret: "secret", redirectUri: expect.any(String) },
		dropbox: { clientId: "dropbox", redirectUri: expect.any(String) },
	});
});
