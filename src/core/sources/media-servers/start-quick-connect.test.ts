import { ClientFixture, signInToFakeServer } from "@dev/servers/media/client-fixture";
import type { FakeJellyfin } from "@dev/servers/media/fake-media-browser";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import { beforeEach, describe, expect, it } from "@jest/globals";
import { CancelledError } from "~/core/utilities/async";
import { type QuickConnectRequest, startQuickConnect } from "./start-quick-connect";

const getDevice = useTestDevice();
beforeEach(() => getDevice().clock.skipDelays());

function getFake(): FakeJellyfin["quickConnect"] {
	return (getDevice().server.getProvider("jellyfin") as FakeJellyfin).quickConnect;
}

function requestCode(signal?: AbortSignal): Promise<QuickConnectRequest> {
	const address = `${getDevice().server.url}/jellyfin`;
	return startQuickConnect({ address, signal }, getDevice().createPlatform());
}

function waitForPolls(pollCount: number): Promise<boolean> {
	const { requests } = getDevice().server;
	return waitUntil(() => requests.filter(({ url }) => url.includes("secret=")).length >= pollCount);
}

describe("Quick Connect", () => {
	it("signs in once another device approves the six-digit code", async () => {
		const { httpClient, server } = getDevice();
		const otherDevice = await signInToFakeServer(getDevice(), "jellyfin");
		const request = await requestCode();
		const params = { code: request.code, ApiKey: JSON.parse(otherDevice.credential).accessToken };
		await httpClient.post(`${server.url}/jellyfin/QuickConnect/Authorize`, {}, { params });
		const connection = await request.waitForApproval();

		expect(request.code).toMatch(/^\d{6}$/);
		expect(connection.accountId).toBe(otherDevice.accountId);
		const { client } = new ClientFixture(getDevice(), connection);
		expect(await client.listDirectories(null)).toEqual([]);
	});

	it("keeps polling through a lost connection", async () => {
		const { httpClient, server } = getDevice();
		const request = await requestCode();
		await httpClient.post(`${server.url}/jellyfin/quick-connect`, `code=${request.code}`);
		server.faults.isUnreachable = true;
		const approval = request.waitForApproval();
		await waitForPolls(6);
		server.faults.isUnreachable = false;
		expect((await approval).username).toBe("demo");
	});

	it("expires after ten minutes", async () => {
		const request = await requestCode();
		getDevice().clock.advance(10 * 60_000);
		await expect(request.waitForApproval()).rejects.toMatchObject({
			reason: "quickConnectExpired",
		});
	});

	it("expires when the server forgets the code", async () => {
		const request = await requestCode();
		getFake().expireCodes();
		await expect(request.waitForApproval()).rejects.toMatchObject({
			reason: "quickConnectExpired",
		});
	});

	it("reports that the server has it disabled", async () => {
		getFake().isEnabled = false;
		await expect(requestCode()).rejects.toMatchObject({ reason: "quickConnectDisabled" });
	});

	it("stops polling when it is cancelled", async () => {
		const controller = new AbortController();
		const approval = (await requestCode(controller.signal)).waitForApproval();
		await waitForPolls(2);
		controller.abort();
		await expect(approval).rejects.toThrow(CancelledError);
	});
});
