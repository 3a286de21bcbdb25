import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it } from "@jest/globals";
import { findSyntaxErrors, listOwnSources, listPatchedSources } from "./support/native-sources";

it.each([
	["our own", listOwnSources()],
	["the patched", listPatchedSources()],
])("finds no syntax error in %s Kotlin and Swift files", async (_description, paths) => {
	expect(paths).not.toHaveLength(0);
	expect(await findSyntaxErrors(paths)).toEqual([]);
});

it.each([
	["Broken.kt", "fun play( { return 1 }\n"],
	["Broken.swift", "func play( { return 1 }\n"],
])("reports the unbalanced parenthesis in %s", async (name, source) => {
	const directory = await mkdtemp(join(tmpdir(), "tunebrook-syntax-"));
	const path = join(directory, name);
	await writeFile(path, source);
	const errors = await findSyntaxErrors([path]);
	await rm(directory, { recursive: true });
	expect(errors).toContain(`${path}:1`);
});
