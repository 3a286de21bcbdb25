import { readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "@jest/globals";
import { MEDIA_KINDS, ROOT_MEDIA_ID, remoteCommandSchema } from "~/core/remote-control/protocol";
import { listOwnSources } from "./support/native-sources";
import { REPOSITORY_DIRECTORY } from "./support/run-command";

const PHONE_PATH = "modules/remote-control/ios/RemoteProtocol.swift";
const WIDGET_PATH = "targets/widget/NowPlayingWidget.swift";
const WATCH_PATH = "targets/watch/PhoneConnection.swift";
const SWIFT_TYPES: Record<string, string> = { string: "String", boolean: "Bool", number: "Double" };

const COMMAND_TYPES = remoteCommandSchema.options.flatMap(({ shape: { type } }): string[] =>
	"options" in type ? type.options : [type.value],
);
const COMMAND_FIELDS = remoteCommandSchema.options.flatMap(({ shape }) => Object.keys(shape));

function readSource(path: string): string {
	return readFileSync(join(REPOSITORY_DIRECTORY, path), "utf8");
}

function listCaptures(text: string, pattern: RegExp): string[] {
	const captures = [...text.matchAll(pattern)].map(([, capture = ""]) => capture);
	expect(captures).not.toHaveLength(0);
	return captures;
}

function readBody(path: string, declaration: string): string {
	return listCaptures(readSource(path), new RegExp(`${declaration}\\b[^{]*{([^}]*)}`, "g")).join();
}

/** Returns "name: Type" for each field of an interface, in Swift's notation. */
function listProtocolFields(name: string): string[] {
	const body = readBody("src/core/remote-control/protocol.ts", `interface ${name}`);
	return [...body.matchAll(/^\t(\w+)(\?)?: (\w+)(\[\])?( \| null)?;/gm)].map(
		([, field, optionalMark, type = "", arrayMark, nullMark]) => {
			const swiftType = arrayMark ? `[${type}]` : (SWIFT_TYPES[type] ?? type);
			return `${field}: ${swiftType}${optionalMark || nullMark ? "?" : ""}`;
		},
	);
}

function listSwiftFields(path: string, name: string): string[] {
	return listCaptures(readBody(path, `struct ${name}`), /var (.+)/g);
}

function listSwiftCases(path: string, name: string): string[] {
	return listCaptures(readBody(path, `enum ${name}`), /case (.+)/g).flatMap((line) =>
		line.split(", "),
	);
}

function removeTypes(fields: string[]): string[] {
	return fields.map((field) => field.replace(/:.*/, ""));
}

describe("Swift", () => {
	it.each([
		["NowPlayingSnapshot", PHONE_PATH],
		["NowPlayingSnapshot", WIDGET_PATH],
		["NowPlayingSnapshot", WATCH_PATH],
		["BrowseItem", PHONE_PATH],
		["RemoteResponse", PHONE_PATH],
	])("has the fields and types of %s in %s", (name, path) => {
		expect(listSwiftFields(path, name)).toEqual(listProtocolFields(name));
	});

	it.each([
		["CommandType", PHONE_PATH],
		["CommandType", WATCH_PATH],
		["PlaybackCommand", "targets/widget/PlaybackIntents.swift"],
	])("lists only known commands in %s of %s", (name, path) => {
		const cases = expect.arrayContaining(listSwiftCases(path, name));

		expect(COMMAND_TYPES).toEqual(cases);
		expect(listSwiftCases(PHONE_PATH, "CommandType")).toEqual(cases);
	});

	it.each([PHONE_PATH, WATCH_PATH])("sends only known command fields from %s", (path) => {
		expect(COMMAND_FIELDS).toEqual(
			expect.arrayContaining(removeTypes(listSwiftFields(path, "RemoteCommand"))),
		);
	});

	it("reads only known response fields on the watch", () => {
		expect(listProtocolFields("RemoteResponse")).toEqual(
			expect.arrayContaining(listSwiftFields(WATCH_PATH, "RemoteResponse")),
		);
	});

	it("has the media kinds and the root id", () => {
		expect(listSwiftCases(PHONE_PATH, "MediaKind")).toEqual(MEDIA_KINDS);
		expect(readSource(PHONE_PATH)).toContain(`rootMediaId = "${ROOT_MEDIA_ID}"`);
	});

	it("uses the same file names in the app and in the widget", () => {
		const listFileNames = (path: string): string[] =>
			listCaptures(readSource(path), /appendingPathComponent\("(.+?)"\)/g).sort();

		expect(listFileNames(WIDGET_PATH)).toEqual(
			listFileNames("modules/remote-control/ios/WidgetStore.swift"),
		);
	});
});

describe("Kotlin", () => {
	const source = listOwnSources()
		.filter((path) => path.includes(join("remote-control", "android")))
		.map((path) => readFileSync(path, "utf8"))
		.join("\n");

	it("sends only known commands and media kinds, and has the root id", () => {
		expect(COMMAND_TYPES).toEqual(
			expect.arrayContaining(listCaptures(source, /createCommand\("(\w+)"/g)),
		);
		expect(MEDIA_KINDS).toEqual(expect.arrayContaining(listCaptures(source, /Pair\("(\w+)"/g)));
		expect(source).toContain(`ROOT_MEDIA_ID = "${ROOT_MEDIA_ID}"`);
	});

	it("writes only known fields", () => {
		expect([...COMMAND_FIELDS, ...removeTypes(listProtocolFields("RemoteResponse"))]).toEqual(
			expect.arrayContaining(listCaptures(source, /\.put(?:Opt)?\("(\w+)"/g)),
		);
	});

	it("reads only known fields", () => {
		const fields = ["BrowseItem", "RemoteResponse"].flatMap(listProtocolFields);

		expect(removeTypes(fields)).toEqual(
			expect.arrayContaining(listCaptures(source, /\.(?:get|opt)\w+\("(\w+)"\)/g)),
		);
	});
});
