import { execFile, spawn } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { promisify } from "node:util";
import type { RunningServer } from "@dev/servers/listen";
import { waitUntil } from "@dev/testing/wait-until";
import { findUnusedUrl, stopProcess } from "./server-process";

export interface SupysonicOptions {
	/** Holds the configuration, the database and the caches. */
	dataDirectory: string;
	musicDirectories: string[];
	login: { username: string; password: string };
}

function formatConfiguration(dataDirectory: string): string {
	return `[base]
database_uri = sqlite:///${join(dataDirectory, "supysonic.db")}
[webapp]
cache_dir = ${join(dataDirectory, "cache")}
[daemon]
socket = ${join(dataDirectory, "daemon.sock")}
[transcoding]
transcoder = ffmpeg -v error -i %srcpath -vn -b:a %outratek -f %outfmt -
`;
}

/** Indexes the music directories, and serves them on loopback with the installed Supysonic. */
export async function startSupysonic(options: SupysonicOptions): Promise<RunningServer> {
	const { dataDirectory, musicDirectories, login } = options;
	// Supysonic asks an outside site for lyrics that it lacks. A closed proxy port prevents that.
	const proxyUrl = await findUnusedUrl();
	const env = { ...process.env, http_proxy: proxyUrl, https_proxy: proxyUrl };
	const processOptions = { cwd: dataDirectory, env };
	const runCommand = (...commandArguments: string[]): Promise<unknown> =>
		promisify(execFile)("supysonic-cli", commandArguments, processOptions);

	await writeFile(join(dataDirectory, "supysonic.conf"), formatConfiguration(dataDirectory));
	await runCommand("user", "add", login.username, "-p", login.password);
	for (const directory of musicDirectories) {
		await runCommand("folder", "add", basename(directory), directory);
	}
	await runCommand("folder", "scan", "--foreground");

	const url = await findUnusedUrl();
	const { hostname, port } = new URL(url);
	const serverArguments = ["-S", "waitress", "-h", hostname, "-p", port];
	const child = spawn("supysonic-server", serverArguments, { ...processOptions, stdio: "ignore" });
	try {
		await waitUntil(() => fetch(`${url}/rest/ping.view`).catch(() => null));
	} catch (error) {
		await stopProcess(child);
		throw error;
	}
	return { url, close: () => stopProcess(child) };
}
