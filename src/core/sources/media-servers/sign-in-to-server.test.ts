import { signInToFakeServer } from "@dev/servers/media/client-fixture";
import type { FakePlex } from "@dev/servers/media/fake-plex";
import { useTestDevice } from "@dev/testing/use-test-device";
import { beforeEach, describe, expect, it } from "@jest/globals";
import axios, { type AxiosAdapter } from "axios";
import { SERVER_PROVIDERS } from "~/core/models/source";
import { CancelledError } from "~/core/utilities/async";
import type { SourceConnection } from "../source-client";
import { signInToServer } from "./sign-in-to-server";

const CERTIFICATE_ERROR = {
	code: "DEPTH_ZERO_SELF_SIGNED_CERT",
	message: "self-signed certificate",
};
const REFUSED_ERROR = { code: "ECONNREFUSED", message: "connection refused" };

const getDevice = useTestDevice();
beforeEach(() => getDevice().clock.skipDelays());

describe.each(SERVER_PROVIDERS)("signing in to %s", (provider) => {
	it("connects to a pasted web interface address without a scheme", async () => {
		const baseUrl = `${getDevice().server.url}/${provider}`;
		const address = ` ${baseUrl.replace("http://", "")}/web/index.html#/home `;
		expect(await signInToFakeServer(getDevice(), provider, { address })).toMatchObject({
			provider,
			baseUrl,
			username: "demo",
		});
	});

	it("gives the same account id each time", async () => {
		const first = await signInToFakeServer(getDevice(), provider);
		const second = await signInToFakeServer(getDevice(), provider, { username: " demo " });
		expect(second.accountId).toBe(first.accountId);
	});

	it("gives another user another account id", async () => {
		const first = await signInToFakeServer(getDevice(), provider);
		getDevice().server.login.username = "zoë";
		expect((await signInToFakeServer(getDevice(), provider)).accountId).not.toBe(first.accountId);
	});

	it("names a wrong password", async () => {
		await expect(
			signInToFakeServer(getDevice(), provider, { password: "wrong" }),
		).rejects.toMatchObject({ reason: "wrongCredentials" });
	});

	it("names a wrong server type, and sends that server no login", async () => {
		const { server } = getDevice();
		const address = `${server.url}/${provider === "jellyfin" ? "emby" : "jellyfin"}`;
		await expect(signInToFakeServer(getDevice(), provider, { address })).rejects.toMatchObject({
			reason: "wrongServerType",
		});
		expect(server.requests).toMatchObject([
			{ method: "GET", url: expect.not.stringContaining("demo") },
		]);
	});

	it("names an unreachable server", async () => {
		getDevice().server.faults.isUnreachable = true;
		await expect(signInToFakeServer(getDevice(), provider)).rejects.toMatchObject({
			reason: "unreachable",
		});
	});

	it("can be cancelled", async () => {
		const controller = new AbortController();
		getDevice().server.interceptor = () => controller.abort();
		const { signal } = controller;
		await expect(signInToFakeServer(getDevice(), provider, { signal })).rejects.toThrow(
			CancelledError,
		);
	});
});

describe("choosing the scheme", () => {
	let requestedUrls: string[];

	/** The adapter answers every request itself, so no name is resolved. */
	function signIn(
		address: string,
		errors: { https?: object; http?: object },
		error?: object,
	): Promise<SourceConnection> {
		requestedUrls = [];
		const adapter: AxiosAdapter = async (config) => {
			const url = new URL(config.url ?? "");
			requestedUrls.push(url.origin + url.pathname);
			const failure = url.protocol === "https:" ? errors.https : errors.http;
			if (failure) {
				throw failure;
			}
			const status = error && url.searchParams.has("t") ? "failed" : "ok";
			const data = { "subsonic-response": { status, error } };
			return { status: 200, statusText: "OK", headers: {}, config, data };
		};
		const platform = { ...getDevice().createPlatform(), httpClient: axios.create({ adapter }) };
		return signInToServer("navidrome", { address, ...getDevice().server.login }, platform);
	}

	it('connects " NAS.local:4533/music/ " over HTTP after HTTPS, keeping the subpath', async () => {
		const { baseUrl } = await signIn(" NAS.local:4533/music/ ", { https: REFUSED_ERROR });
		expect(baseUrl).toBe("http://nas.local:4533/music");
		expect(requestedUrls[0]).toBe("https://nas.local:4533/music/rest/ping.view");
	});

	it("prefers HTTPS", async () => {
		expect((await signIn("nas.local", {})).baseUrl).toBe("https://nas.local");
	});

	it("keeps the account id when the server gains HTTPS", async () => {
		const { accountId } = await signIn("http://nas.local:4533", {});
		expect((await signIn("https://nas.local:4533", {})).accountId).toBe(accountId);
	});

	it("never tries HTTP after a certificate error on an https address", async () => {
		await expect(signIn("https://nas.local", { https: CERTIFICATE_ERROR })).rejects.toMatchObject({
			reason: "certificate",
		});
		expect(requestedUrls).toEqual(["https://nas.local/rest/ping.view"]);
	});

	it("names the certificate when HTTP does not answer either", async () => {
		await expect(
			signIn("nas.local", { https: CERTIFICATE_ERROR, http: REFUSED_ERROR }),
		).rejects.toMatchObject({ reason: "certificate" });
	});

	it("falls back to the password over HTTPS without asking", async () => {
		const { credential } = await signIn("https://nas.local", {}, { code: 41 });
		expect(JSON.parse(credential).authentication.p).toMatch(/^enc:/);
	});
});

describe("the stored credential", () => {
	it.each(["navidrome", "jellyfin", "emby", "plex"] as const)(
		"of %s does not hold the password",
		async (provider) => {
			const { password } = getDevice().server.login;
			const { credential } = await signInToFakeServer(getDevice(), provider);
			expect(credential).not.toContain(password);
			expect(credential).not.toContain(Buffer.from(password).toString("hex"));
		},
	);
});

it("sends no plain password over HTTP before the user agrees", async () => {
	await expect(
		signInToFakeServer(getDevice(), "subsonic", { isPlainPasswordAllowed: false }),
	).rejects.toMatchObject({ reason: "plainPasswordConsentRequired" });
	expect(getDevice().server.requests.filter(({ url }) => url.includes("&p="))).toEqual([]);
});

it("names a Jellyfin account that may not sign in", async () => {
	getDevice().server.interceptor = (request, response, next) =>
		request.method === "POST" ? response.sendStatus(403) : next();
	await expect(signInToFakeServer(getDevice(), "jellyfin")).rejects.toMatchObject({
		reason: "accessDenied",
	});
});

describe("signing in through plex.tv", () => {
	const getPlexTv = (): FakePlex["plexTv"] =>
		(getDevice().server.getProvider("plex") as FakePlex).plexTv;

	it.each([
		[undefined, "twoFactorRequired"],
		["000000", "wrongTwoFactorCode"],
	])("answers the two-factor code %j with %s", async (twoFactorCode, reason) => {
		getPlexTv().twoFactorCode = "123456";
		await expect(signInToFakeServer(getDevice(), "plex", { twoFactorCode })).rejects.toMatchObject({
			reason,
		});
	});

	it("accepts a two-factor code that was pasted with a space", async () => {
		getPlexTv().twoFactorCode = "123456";
		const connection = await signInToFakeServer(getDevice(), "plex", { twoFactorCode: "123 456" });
		expect(connection.displayName).toBe("Attic");
	});

	it("names a server that is not shared with the account", async () => {
		getPlexTv().isServerShared = false;
		await expect(signInToFakeServer(getDevice(), "plex")).rejects.toMatchObject({
			reason: "accessDenied",
		});
	});

	it("tells an unreachable plex.tv from an unreachable server", async () => {
		getDevice().server.interceptor = (request, _response, next) =>
			request.url.startsWith("/plex.tv/") ? request.socket.destroy() : next();
		await expect(signInToFakeServer(getDevice(), "plex")).rejects.toMatchObject({
			reason: "plexTvUnreachable",
		});
	});
});
