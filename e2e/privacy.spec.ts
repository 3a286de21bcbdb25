import { expect, test } from "./support/fixtures";

// Nothing listens here. The address only makes a request to the Tunebrook server visible.
test.use({ apiUrl: "http://127.0.0.1:9" });

test("a whole listening flow contacts only the user's sources", async ({
	app,
	backend,
	page,
	baseURL,
}) => {
	const requestUrls: string[] = [];
	page.context().on("request", (request) => requestUrls.push(request.url()));

	await app.launch();
	await app.scanPhone();
	await app.addSource("navidrome");
	await app.addSource("dropbox");
	await app.getTrackRow("Brackish").click();
	await app.expectPlaying("Brackish");
	await app.chooseMenuAction("Brackish", "Add to Favorites");
	await app.chooseMenuAction("Brackish", "Download");
	await expect(app.getTrackRow("Brackish")).toHaveAccessibleName(/downloaded/i);
	await app.getTab("Search").click();
	await page.getByPlaceholder("Songs, albums and artists").fill("fern");
	await app.getTrackRow("Fern Gully Waltz").click();
	await app.expectPlaying("Fern Gully Waltz");
	await app.launch("/settings");

	// The preview's own bundle and its device server represent the phone itself.
	const phoneOrigins = [baseURL, backend.url];
	const contactedSources = requestUrls
		.map((url) => new URL(url))
		.filter(({ protocol, origin }) => protocol.startsWith("http") && !phoneOrigins.includes(origin))
		.map(({ origin, pathname }) =>
			origin === backend.server.url ? pathname.split("/")[1] : origin,
		);
	expect(contactedSources.filter((name) => !/^navidrome$|\.dropbox\w*\.com$/.test(name))).toEqual(
		[],
	);
	expect(contactedSources).toContain("navidrome");
});
