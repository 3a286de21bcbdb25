import { BackupFixture, TEST_EMAIL } from "@dev/testing/backup-helpers";
import { renderApp } from "@dev/testing/render-app";
import { pressControl } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { act, fireEvent, screen } from "@testing-library/react-native";

const getDevice = useTestDevice();

let fixture: BackupFixture;

beforeEach(async () => {
	fixture = new BackupFixture(getDevice());
	await fixture.device.launch();
});

async function submitEmail(email = TEST_EMAIL): Promise<void> {
	renderApp(fixture.services, "/backup");
	fireEvent.changeText(await screen.findByLabelText("Email"), email);
	await pressControl("Send code");
}

test("a pasted code signs a subscriber in without a further press", async () => {
	await submitEmail(` ${TEST_EMAIL.toUpperCase()} `);
	const codeField = await screen.findByLabelText("Code");
	expect(codeField).toHaveProp("autoComplete", "one-time-code");

	fireEvent.changeText(codeField, `Your code is ${fixture.account.code}.`);

	expect(await screen.findByText(/Active until/)).toBeOnTheScreen();
	expect(await screen.findByText("No backup yet")).toBeOnTheScreen();
});

test("a non-subscriber sees the Paywall after signing in", async () => {
	fixture.account.subscriptionExpiresAt = null;
	await submitEmail();

	fireEvent.changeText(await screen.findByLabelText("Code"), fixture.account.code);

	expect(await screen.findByText("Never lose a playlist")).toBeOnTheScreen();
});

test("an invalid address is explained and not sent", async () => {
	await submitEmail("listener@");

	expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
	expect(fixture.listRequests("POST /auth/request-code")).toEqual([]);
});

async function submitIncorrectCode(): Promise<void> {
	await submitEmail();
	const codeField = await screen.findByLabelText("Code");
	fixture.account.code = "111111";
	fireEvent.changeText(codeField, "222222");
	await screen.findByText(/That code is wrong/);
}

test("a code pasted after an incorrect one replaces it", async () => {
	await submitIncorrectCode();

	fireEvent.changeText(screen.getByLabelText("Code"), "222222111111");

	expect(await screen.findByText(/Active until/)).toBeOnTheScreen();
	expect(await screen.findByText("No backup yet")).toBeOnTheScreen();
});

test("a new code can be sent after the countdown", async () => {
	await submitIncorrectCode();
	expect(screen.getByText(/Send a new code in 0:/)).toBeOnTheScreen();

	act(() => fixture.device.clock.advance(30_000));
	await pressControl("Send a new code");

	expect(await screen.findByText("We sent a new code")).toBeOnTheScreen();
	expect(screen.getByLabelText("Code")).toHaveDisplayValue("");
	expect(screen.getByText(/Send a new code in 0:/)).toBeOnTheScreen();
});

test("offline, the address stays and Retry sends it", async () => {
	fixture.device.networkMonitor.networkType.set("none");
	await submitEmail();
	expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();

	act(() => fixture.device.networkMonitor.networkType.set("wifi"));
	await pressControl("Retry");

	expect(await screen.findByText("Check your email")).toBeOnTheScreen();
});

test("a rate limit states how long to wait", async () => {
	fixture.interceptRequests("POST /auth/request-code", 1, (_request, response) => {
		response.set("Retry-After", "1200").sendStatus(429);
	});

	await submitEmail();

	expect(await screen.findByText("Too many tries. Try again in 20 min.")).toBeOnTheScreen();
});

test("a build without a server address says that Backup is unavailable", async () => {
	fixture.device.configuration.apiUrl = null;

	renderApp(fixture.services, "/backup");

	expect(await screen.findByText("Backup isn't available")).toBeOnTheScreen();
});
