import { type ChildProcess, type ChildProcessWithoutNullStreams, spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";
import type { Environment } from "../src/configuration/environment.js";

export interface ServerProcess {
	child: ChildProcess;
	url: string;
	getOutput(): string;
	/** Sends `signal` and waits until the process has ended. */
	stop(signal?: NodeJS.Signals): Promise<void>;
}

/** `entry` is a file of the build in dist/, or a TypeScript file that the build omits. */
function spawnEntry(
	entry: string,
	environment: Environment,
	entryArguments: string[] = [],
): ChildProcessWithoutNullStreams {
	// These are the arguments of the "dev" script in package.json.
	const loaderArguments = entry.endsWith(".ts")
		? ["--disable-warning=DEP0205", "--import", "@swc-node/register/esm-register"]
		: [];
	return spawn(process.execPath, [...loaderArguments, entry, ...entryArguments], {
		cwd: fileURLToPath(new URL("..", import.meta.url)),
		env: { PATH: process.env.PATH, NO_COLOR: "1", ...environment },
	});
}

/** Runs `entry` to its end. */
export async function runEntry(
	entry: string,
	environment: Environment,
	...entryArguments: string[]
): Promise<{ exitCode: number; stdout: string; stderr: string }> {
	const child = spawnEntry(entry, environment, entryArguments);
	const [stdout, stderr, [exitCode]] = await Promise.all([
		text(child.stdout),
		text(child.stderr),
		once(child, "close"),
	]);
	return { exitCode, stdout, stderr };
}

/** Starts the server entry point `entry` in its own process, on a free port. */
export function startServerProcess(
	entry: string,
	environment: Environment,
): Promise<ServerProcess> {
	const child = spawnEntry(entry, { ...environment, PORT: "0" });
	const closed = once(child, "close");
	let output = "";

	async function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<void> {
		child.kill(signal);
		await closed;
	}

	return new Promise((resolve, reject) => {
		for (const stream of [child.stdout, child.stderr]) {
			stream.on("data", (chunk) => {
				output += chunk;
				const port = /http:\/\/\S+:(\d+)\s/.exec(output)?.[1];
				if (port) {
					resolve({ child, url: `http://127.0.0.1:${port}`, getOutput: () => output, stop });
				}
			});
		}
		child.on("close", () => reject(new Error(`${entry} exited before listening: ${output}`)));
	});
}
