import type { Route } from "@playwright/test";
import { expect, test } from "../support/microphone-fixtures";
import {
	getField,
	openEnrichment,
	openTagEditor,
	pickCover,
	searchLibrary,
} from "../support/tag-helpers";
import { captureScreen } from "./capture-screen";

const IDENTIFICATION_TIMEOUT_MS = 90_000;
const LOOKUP_URL = /\/lookup\?/;
const LONG_TITLE =
	"Concerto for Two Violins and a Very Small Orchestra in D Minor (Live, 2019 Remaster)";
const CORS_HEADERS = { "Access-Control-Allow-Origin": "*" };

test.beforeEach(async ({ app }) => {
	await app.launch();
	await app.scanPhone();
});

test("tag editor", async ({ app, page }) => {
	await openTagEditor(app, "Café del Mar");
	await captureScreen(page, "tags-editor");

	await pickCover(app, "teal");
	await expect(app.getButton("Use original cover")).toBeVisible();
	await captureScreen(page, "tags-custom-cover");

	await app.getButton("Look up online").click();
	await expect(page.getByText("Tap a match to use its tags")).toBeVisible();
	await captureScreen(page, "tags-lookup");
	await app.getButton("Cancel").click();

	await getField(app, "Year").fill("3000");
	await getField(app, "Track number").fill("0");
	await app.getButton("Save").click();
	await page.getByText("Enter a year").scrollIntoViewIfNeeded();
	await captureScreen(page, "tags-invalid");

	await getField(app, "Year").fill("2001");
	await getField(app, "Track number").fill("1");
	await app.getButton("Save").click();
	await expect(app.getButton("Write to file")).toBeVisible();
	await captureScreen(page, "tags-write-file");
});

test("tag editor of a remote track with long tags", async ({ app, page }) => {
	await app.addSource("navidrome");
	await openTagEditor(app, "Brackish");
	await getField(app, "Title").fill(LONG_TITLE);
	await app.setNetwork("none");
	await captureScreen(page, "tags-offline");

	await page.getByText(/is never changed/).scrollIntoViewIfNeeded();
	await captureScreen(page, "tags-remote");
});

test("look-up states", async ({ app, page }) => {
	await openTagEditor(app, "Café del Mar");
	await getField(app, "Title").fill(LONG_TITLE);
	await app.getButton("Look up online").click();
	await expect(page.getByText("No matches")).toBeVisible();
	await captureScreen(page, "lookup-no-match");
	await app.getButton("Cancel").click();
	await expect(page.getByRole("dialog")).toBeHidden();

	await page.route(LOOKUP_URL, (route) => route.abort());
	await app.getButton("Look up online").click();
	await expect(page.getByText("Can't reach the server")).toBeVisible();
	await captureScreen(page, "lookup-unreachable");

	await page.route(LOOKUP_URL, (route) => route.fulfill({ status: 500, headers: CORS_HEADERS }));
	await app.getButton("Retry").click();
	await expect(page.getByText("The server has a problem")).toBeVisible();
	await captureScreen(page, "lookup-server-error");

	await page.route(LOOKUP_URL, () => undefined);
	await app.getButton("Retry").click();
	await expect(page.getByText("Looking it up…")).toBeVisible();
	await captureScreen(page, "lookup-loading");
});

test("identification upload", async ({ app, page }) => {
	await openTagEditor(app, "Café del Mar");
	const upload = new Promise<Route>((resolve) => page.route(/\/identify$/, resolve));
	await app.getButton("Identify by listening").click();
	const route = await upload;
	await expect(page.getByText("Finding the song…")).toBeVisible();
	await captureScreen(page, "identify-searching");

	await route.fulfill({
		status: 503,
		json: { code: "IDENTIFICATION_UNAVAILABLE" },
		headers: CORS_HEADERS,
	});
	await expect(page.getByText("Identification is unavailable")).toBeVisible();
	await captureScreen(page, "identify-unavailable");
});

test("identification", async ({ app, page }) => {
	await searchLibrary(app, "track07");
	await openTagEditor(app, "track07");
	await page.evaluate(() => {
		window.tunebrook.device.permissions.answer = "denied";
	});
	await app.getButton("Identify by listening").click();
	await expect(app.getButton("Open settings")).toBeVisible();
	await captureScreen(page, "identify-denied");

	await page.evaluate(() => {
		window.tunebrook.device.permissions.answer = "granted";
	});
	await app.getButton("Retry").click();
	await expect(app.getButton("Apply")).toBeVisible({ timeout: IDENTIFICATION_TIMEOUT_MS });
	await captureScreen(page, "identify-match");

	await app.getButton("Apply").click();
	await expect(page.getByText(/^Filled in from the match/)).toBeVisible();
	await captureScreen(page, "identify-applied");

	await page.route(/\/identify$/, (route) =>
		route.fulfill({ json: { matches: [] }, headers: CORS_HEADERS }),
	);
	await app.getButton("Identify by listening").click();
	await expect(page.getByText("No confident match")).toBeVisible({
		timeout: IDENTIFICATION_TIMEOUT_MS,
	});
	await captureScreen(page, "identify-no-match");

	// Without timers the recording lasts until it is cancelled.
	await page.evaluate(() => window.tunebrook.device.clock.stopTimers());
	await app.getButton("Retry").click();
	await expect(page.getByText("Listening…")).toBeVisible();
	await page.waitForTimeout(3000);
	await captureScreen(page, "identify-listening");
	await app.getButton("Cancel").click();

	await app.setNetwork("none");
	await app.getButton("Identify by listening").click();
	await expect(app.sheet.getByText("You're offline")).toBeVisible();
	await captureScreen(page, "identify-offline");
});

test("batch enrichment", async ({ app, page }) => {
	await openEnrichment(app, "Formes");
	await expect(app.getButton("Start")).toBeVisible();
	await captureScreen(page, "enrich-setup");

	let releaseLookup = (): void => {};
	const lookupGate = new Promise<void>((resolve) => {
		releaseLookup = resolve;
	});
	await page.route(/\/lookup\?title=Triangle/, async (route) => {
		await lookupGate;
		await route.fulfill({ status: 503, headers: CORS_HEADERS });
	});
	await page.route(/\/lookup\?title=Ligne/, (route) =>
		route.fulfill({ json: { matches: [], ambiguous: false }, headers: CORS_HEADERS }),
	);
	await app.getButton("Start").click();
	await expect(page.getByText("1/3")).toBeVisible();
	await captureScreen(page, "enrich-running");
	await app.setNetwork("none");
	await captureScreen(page, "enrich-offline");
	await app.setNetwork("wifi");

	releaseLookup();
	await expect(page.getByText("3/3")).toBeVisible();
	await captureScreen(page, "enrich-finished");
});

test("overwrite confirmation", async ({ app, page }) => {
	await openEnrichment(app, "Formes");
	await page.getByRole("checkbox", { name: /Overwrite existing tags/ }).click();
	await app.getButton("Start").click();
	await expect(page.getByText("Overwrite the tags of 3 songs?")).toBeVisible();
	await captureScreen(page, "enrich-overwrite");
});

test.describe("without a server", () => {
	test.use({ apiUrl: null });

	test("batch enrichment", async ({ app, page }) => {
		await openEnrichment(app, "Formes");
		await expect(page.getByText("Not available in this version")).toBeVisible();
		await captureScreen(page, "enrich-no-server");
	});
});
