import { FakeBilling } from "@dev/fakes/fake-billing";
import { BackupFixture, DAY_MS } from "@dev/testing/backup-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { PurchaseUnavailableError, ServerBilling } from "./server-billing";
import { getRestoreDeadline } from "./subscription-service";

const getDevice = useTestDevice();

function launchWithServerBilling(): Promise<BackupFixture> {
	getDevice().createBilling = (accountApi) => new ServerBilling(accountApi);
	return BackupFixture.launchSignedIn(getDevice());
}

test("production billing reads the server's entitlement", async () => {
	const { services, account } = await launchWithServerBilling();
	const expectedEntitlement = { active: true, expiresAt: account.subscriptionExpiresAt };

	expect(await services.subscription.verify()).toMatchObject(expectedEntitlement);
	expect(await services.subscription.restorePurchase()).toMatchObject(expectedEntitlement);
});

test("production billing refuses a purchase", async () => {
	const { services } = await launchWithServerBilling();

	await expect(services.subscription.purchase()).rejects.toThrow(PurchaseUnavailableError);
});

test("a fake purchase activates the subscription on the server too", async () => {
	const { services, account } = await BackupFixture.launchSignedIn(getDevice());
	account.subscriptionExpiresAt = null;

	await services.subscription.purchase();

	expect(services.subscription.entitlement.get()?.active).toBe(true);
	expect((await services.backup.backUp()).status).toBe("saved");
});

test("an expired subscription has the server's restore deadline", async () => {
	const { services } = await BackupFixture.launchSignedIn(getDevice());
	const expiresAt = Date.now() - DAY_MS;
	await new FakeBilling(services.account).setExpiry(expiresAt);

	expect(getRestoreDeadline(await services.subscription.verify())).toBe(expiresAt + 30 * DAY_MS);
});

test("a failed verification uses the entitlement of an earlier launch until one succeeds", async () => {
	const { device } = await BackupFixture.launchSignedIn(getDevice());
	await device.services.subscription.verify();
	const { subscription } = await device.relaunch();

	device.server.faults.isUnreachable = true;
	expect((await subscription.verify())?.active).toBe(true);
	expect(subscription.hasVerificationFailed.get()).toBe(true);

	device.server.faults.isUnreachable = false;
	await subscription.verify();
	expect(subscription.hasVerificationFailed.get()).toBe(false);
});

test("a verification that gets no answer ends after 10 seconds", async () => {
	const fixture = await BackupFixture.launchSignedIn(getDevice());
	const { subscription } = fixture.services;
	await subscription.verify();
	fixture.interceptRequests("GET /entitlement", 1, () => undefined);

	const entitlement = subscription.verify();
	fixture.device.clock.advance(10_000);

	expect((await entitlement)?.active).toBe(true);
	expect(subscription.hasVerificationFailed.get()).toBe(true);
});

test("the next account inherits neither the entitlement nor the last backup", async () => {
	const fixture = await BackupFixture.launchSignedIn(getDevice());
	const { account, subscription, backup } = fixture.services;
	await subscription.verify();
	await backup.backUp();

	await account.signOut();
	await fixture.signIn("other@tunebrook.test");

	expect([subscription.entitlement.get(), backup.latestBackup.get()]).toEqual([null, null]);
});
