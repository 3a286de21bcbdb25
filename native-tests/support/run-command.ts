import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";

export const REPOSITORY_DIRECTORY = join(__dirname, "../..");

export type BuildVariables = Record<string, string>;

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

interface CommandOptions {
	directory?: string;
	variables?: BuildVariables;
}

/** Runs Node without the developer's own build variables, and returns its standard output. */
export async function runNode(args: string[], options: CommandOptions = {}): Promise<string> {
	const { stdout } = await promisify(execFile)(process.execPath, args, {
		cwd: options.directory ?? REPOSITORY_DIRECTORY,
		maxBuffer: MAX_OUTPUT_BYTES,
		env: {
			PATH: process.env.PATH,
			HOME: process.env.HOME,
			NODE_ENV: "production",
			CI: "1",
			EXPO_NO_DOTENV: "1",
			EXPO_NO_TELEMETRY: "1",
			EXPO_OFFLINE: "1",
			...options.variables,
		},
	});
	return stdout;
}

export function runExpo(args: string[], options?: CommandOptions): Promise<string> {
	return runNode([require.resolve("expo/bin/cli"), ...args], options);
}
