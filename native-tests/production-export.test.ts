import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DEV_CLIENT_ID, DEV_CLIENT_SECRET } from "@dev/fakes/create-dev-configuration";
import { afterAll, beforeAll, describe, expect, it } from "@jest/globals";
import {
	CAN_COMPILE_BYTECODE,
	type ExportedBundle,
	exportApp,
	readBundle,
} from "./support/export-app";

const API_URL = "https://api.tunebrook.example";
const HERMES_MAGIC_NUMBER = "c61fbc03";
const TEST_EMAIL_DOMAIN = "tunebrook.test";
const TRACKING_PACKAGE_PATTERN =
	/analytics|telemetry|tracking|insights|admob|adjust|amplitude|appsflyer|bugsnag|datadog|facebook|fbsdk|firebase|mixpanel|posthog|segment|sentry|\bads\b/i;

let outputDirectory: string;

beforeAll(async () => {
	outputDirectory = await mkdtemp(join(tmpdir(), "tunebrook-export-"));
	await exportApp(outputDirectory, { EXPO_PUBLIC_API_URL: API_URL });
});

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(["android", "ios"])("the %s bundle", (platform) => {
	let bundle: ExportedBundle;

	beforeAll(async () => {
		bundle = await readBundle(outputDirectory, platform);
	});

	function listOwnPaths(): string[] {
		return bundle.modulePaths.filter((path) => !path.includes("/node_modules/"));
	}

	it("is Hermes bytecode wherever the compiler runs", () => {
		const isBytecode = bundle.bytes.toString("hex", 0, 4) === HERMES_MAGIC_NUMBER;
		expect(isBytecode).toBe(CAN_COMPILE_BYTECODE);
	});

	it("contains the native platform, the core and the routes", () => {
		expect(listOwnPaths()).toEqual(
			expect.arrayContaining([
				"/src/native/create-native-platform.ts",
				"/src/core/create-services.ts",
				"/src/app/_layout.tsx",
			]),
		);
	});

	it("contains the configured server address", () => {
		expect(bundle.bytes.includes(API_URL)).toBe(true);
	});

	it("contains nothing from dev/, no fake and no test", () => {
		expect(listOwnPaths().filter((path) => /\/dev\/|fake|mock|\.test\./i.test(path))).toEqual([]);
	});

	it.each([DEV_CLIENT_ID, DEV_CLIENT_SECRET, TEST_EMAIL_DOMAIN])(
		"does not contain the test login value %s",
		(value) => {
			expect(bundle.bytes.includes(value)).toBe(false);
		},
	);

	it("contains no analytics or advertising package", () => {
		const packageNames = bundle.modulePaths.flatMap(
			(path) => /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? [],
		);
		expect(packageNames).toContain("react-native");
		expect(packageNames.filter((name) => TRACKING_PACKAGE_PATTERN.test(name))).toEqual([]);
	});
});
