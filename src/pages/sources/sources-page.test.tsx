import { TEST_LOGIN } from "@dev/servers/fake-provider";
import { createFakeFile } from "@dev/testing/audio-fixtures";
import { connectFakeSource, listSongs, scanPhoneFiles } from "@dev/testing/connect-fake-source";
import { downloadTracks } from "@dev/testing/download-helpers";
import { renderApp } from "@dev/testing/render-app";
import { pressControl, pressTab } from "@dev/testing/screen-helpers";
import { useTestDevice } from "@dev/testing/use-test-device";
import { fireEvent, screen } from "@testing-library/react-native";

const getDevice = useTestDevice();

beforeEach(() => getDevice().launch());

async function submitServerForm(providerName, serverPath, password = TEST_LOGIN.password) {
	renderApp(getDevice().services, "/sources/add-server");
	await pressTab(providerName);
	const address = `${getDevice().server.url}/${serverPath}`;
	fireEvent.changeText(screen.getByLabelText("Server address"), address);
	fireEvent.changeText(screen.getByLabelText(/username/i), TEST_LOGIN.username);
	fireEvent.changeText(screen.getByLabelText("Password"), password);
	await pressControl("Connect");
}

test("an empty server form names the missing address", async () => {
	renderApp(getDevice().services, "/sources/add-server");
	await pressControl("Connect");
	expect(await screen.findByText("Enter your server's address.")).toBeOnTheScreen();
});

test("a wrong password is named as the cause", async () => {
	await submitServerForm("Navidrome", "navidrome", "wrong");
	expect(await screen.findByText("The username or password is wrong.")).toBeOnTheScreen();
});

test("another product's address is named as the cause", async () => {
	await submitServerForm("Jellyfin", "navidrome");
	expect(await screen.findByText(/doesn't lead to a Jellyfin server/)).toBeOnTheScreen();
});

test("Plex asks for the two-factor code and then connects", async () => {
	getDevice().server.getProvider("plex").plexTv.twoFactorCode = "123456";
	await submitServerForm("Plex", "plex");
	fireEvent.changeText(await screen.findByLabelText("Two-factor code"), "123456");
	await pressControl("Connect");
	expect(await screen.findByRole("button", { name: "Save and scan" })).toBeOnTheScreen();
});

test("an expired Quick Connect code offers a new one", async () => {
	renderApp(getDevice().services, "/sources/add-server");
	const address = `${getDevice().server.url}/jellyfin`;
	fireEvent.changeText(await screen.findByLabelText("Server address"), address);
	await pressControl("Use Quick Connect");
	await screen.findByText(/^\d{6}$/);
	getDevice().clock.advance(11 * 60_000);
	expect(await screen.findByRole("button", { name: "Get a new code" })).toBeOnTheScreen();
});

test("a drive without a client id is shown as unavailable", async () => {
	delete getDevice().configuration.oauthClients.box;
	renderApp(getDevice().services, "/sources/add-cloud");
	expect(await screen.findByText("Not available in this version")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: /^Box/ })).toBeNull();
});

test("a source's page summarizes the skipped files", async () => {
	await scanPhoneFiles(getDevice(), [
		{ path: "Music/notes.txt", bytes: new Uint8Array(1) },
		{ path: "Music/damaged.mp3", bytes: new Uint8Array(1) },
	]);
	renderApp(getDevice().services, "/sources/local");
	expect(await screen.findByText(/^1 file skipped: not a supported/)).toBeOnTheScreen();
	expect(screen.getByText(/^1 item skipped: damaged/)).toBeOnTheScreen();
});

test("removing a source can keep its downloads on the phone", async () => {
	const { services } = getDevice();
	const files = [await createFakeFile("Music/Kept.mp3"), await createFakeFile("Music/Lost.mp3")];
	const sourceId = await connectFakeSource(getDevice(), "dropbox", files);
	await downloadTracks(services, [(await listSongs(services))[0].id]);
	renderApp(services, `/sources/${sourceId}`);
	await pressControl("Remove");
	await pressControl("Remove and keep 1 download");
	await screen.findByText("Dropbox was removed.");
	expect(await listSongs(services)).toMatchObject([{ title: "Kept", sourceId: "local" }]);
});
