import { BackupFixture, createSongFiles, DAY_MS, TEST_EMAIL } from "@dev/testing/backup-helpers";
import format1Document from "@dev/testing/fixtures/backup-format-1.json";
import { renderApp } from "@dev/testing/render-app";
import { useTestDevice } from "@dev/testing/use-test-device";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { ServerBilling } from "~/core/account/server-billing";
import { formatDate } from "~/state/format";

const getDevice = useTestDevice();

let fixture: BackupFixture;

beforeEach(async () => {
	fixture = await BackupFixture.launchSignedIn(getDevice());
});

async function openBackup(expectedText: string | RegExp): Promise<void> {
	renderApp(fixture.services, "/backup");
	await screen.findByText(expectedText);
}

/** A sheet's button comes after the row of the same name. */
async function pressButton(name: string): Promise<void> {
	const buttons = await screen.findAllByRole("button", { name, disabled: false });
	fireEvent.press(buttons[buttons.length - 1]);
}

test("Back up now shows the backup's time and size", async () => {
	await openBackup("No backup yet");
	expect(screen.getByRole("button", { name: "Restore" })).toBeDisabled();

	await pressButton("Back up now");

	expect(await screen.findByText("Last backup just now")).toBeOnTheScreen();
	expect(screen.getByText(/• 1 KB$/)).toBeOnTheScreen();
});

test("another phone's backup is replaced only after Replace backup", async () => {
	fixture.storeDocument(format1Document);
	await openBackup(/Last backup/);

	await pressButton("Back up now");
	await screen.findByText("Replace your backup?");
	expect(fixture.account.backup?.meta.version).toBe(1);
	await pressButton("Replace backup");

	await screen.findByText("Backup complete");
	expect(fixture.account.backup?.meta.version).toBe(2);
});

test("the report names what is missing, and Restore again completes it", async () => {
	fixture.storeDocument(format1Document);
	const files = await createSongFiles(["Lichen", "Fern Gully Waltz", "Rain on Bracken"]);
	await fixture.connectSource(files.slice(0, 2));
	await openBackup(/Last backup/);

	await pressButton("Restore");
	expect(await screen.findByText("1 song wasn't found")).toBeOnTheScreen();
	expect(await screen.findByText("Rain on Bracken")).toBeOnTheScreen();
	expect(screen.getByText("Living room")).toBeOnTheScreen();
	await act(() => fixture.connectSource(files));
	await pressButton("Restore again");

	expect(await screen.findByText("Everything is back")).toBeOnTheScreen();
});

test("a backup of a newer format asks for an update", async () => {
	fixture.storeDocument({ formatVersion: 2 });
	await openBackup(/Last backup/);

	await pressButton("Restore");

	expect(await screen.findByText(/Update the app to restore it/)).toBeOnTheScreen();
});

test("offline, the last known backup and subscription show until the network returns", async () => {
	await fixture.services.backup.backUp();
	await fixture.services.subscription.verify();
	fixture.device.networkMonitor.networkType.set("none");

	await openBackup(/You're offline/);
	expect(screen.getByText(/Last backup/)).toBeOnTheScreen();
	expect(await screen.findByText(/Active until .* Couldn't verify/)).toBeOnTheScreen();
	act(() => fixture.device.networkMonitor.networkType.set("wifi"));

	expect(await screen.findByText(/^Active until [^•]*$/)).toBeOnTheScreen();
	expect(screen.queryByText(/You're offline/)).toBeNull();
});

test("a failed verification says so and does not block a backup", async () => {
	fixture.interceptRequests("GET /entitlement", 10, (_request, response) => {
		response.sendStatus(503);
	});
	await openBackup("Couldn't verify your subscription.");

	await pressButton("Back up now");

	expect(await screen.findByText("Backup complete")).toBeOnTheScreen();
});

test("a running backup can be cancelled, which neither shows nor hides an error", async () => {
	fixture.interceptRequests("PUT /backup", 1, () => undefined);
	await openBackup("No backup yet");
	await pressButton("Back up now");
	await screen.findByText("Backing up…");

	await pressButton("Cancel");

	expect(await screen.findByText("No backup yet")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
	act(() => fixture.device.networkMonitor.networkType.set("none"));
	expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test("a 401 returns to Sign-in with the address filled in", async () => {
	await openBackup("No backup yet");
	await screen.findByText(/Active until/);
	fixture.account.tokens.clear();

	await pressButton("Back up now");

	expect(await screen.findByLabelText("Email")).toHaveDisplayValue(TEST_EMAIL);
	expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});

test("an expired subscription states the restore deadline", async () => {
	const expiresAt = Date.now() - DAY_MS;
	fixture.account.subscriptionExpiresAt = expiresAt;

	await openBackup("No backup yet");

	const expectedText = new RegExp(`restore until ${formatDate(expiresAt + 30 * DAY_MS)}`);
	expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("renewing an expired subscription returns to Backup", async () => {
	fixture.account.subscriptionExpiresAt = Date.now() - DAY_MS;
	await openBackup(/restore until/);

	await pressButton("Back up now");
	await pressButton("Subscribe");

	expect(await screen.findByText(/Active until/)).toBeOnTheScreen();
	expect(screen.queryByText("Never lose a playlist")).toBeNull();
});

test("a subscription that ends while Backup is open leads to the Paywall", async () => {
	await openBackup(/Active until/);
	fixture.account.subscriptionExpiresAt = Date.now() - DAY_MS;

	await pressButton("Back up now");
	await pressButton("Subscribe");

	expect(await screen.findByText("Cloud Backup is on")).toBeOnTheScreen();
});

test("30 days after expiry, only Renew is offered", async () => {
	fixture.storeDocument(format1Document);
	fixture.account.subscriptionExpiresAt = Date.now() - 31 * DAY_MS;

	await openBackup("Renew to back up or restore.");

	expect(screen.getByRole("button", { name: "Renew" })).toBeEnabled();
	expect(screen.getByRole("button", { name: "Restore" })).toBeDisabled();
});

async function openProductionPaywall(): Promise<void> {
	fixture.device.createBilling = (accountApi) => new ServerBilling(accountApi);
	await fixture.device.relaunch();
	fixture.account.subscriptionExpiresAt = null;
	await openBackup("Not subscribed");
	await pressButton("Back up now");
}

test("the production Paywall says that purchases are unavailable", async () => {
	await openProductionPaywall();

	expect(
		await screen.findByText("This version of Tunebrook can't make purchases."),
	).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
});

test("the production Paywall finds a subscription that the operator granted", async () => {
	await openProductionPaywall();
	await screen.findByText("Never lose a playlist");
	fixture.account.subscriptionExpiresAt = Date.now() + DAY_MS;

	await pressButton("Check my subscription");

	expect(await screen.findByText(/Active until/)).toBeOnTheScreen();
});

test.each([
	["Sign out", "Sign out?", true],
	["Delete account", "Delete your account?", false],
])("%s asks first and returns to Sign-in", async (action, question, isBackupKept) => {
	fixture.storeDocument(format1Document);
	await openBackup(/Last backup/);

	await pressButton(action);
	await screen.findByText(question);
	await pressButton(action);

	expect(await screen.findByText("Sign in to back up")).toBeOnTheScreen();
	expect(fixture.account.backup !== null).toBe(isBackupKept);
});
