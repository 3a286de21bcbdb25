import { type ChildProcess, execFile, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { resolve } from "node:path";
import { promisify } from "node:util";

const SERVER_DIRECTORY = resolve(__dirname, "../../server");
const LOADER_ARGUMENTS = ["--import", "@swc-node/register/esm-register"];
const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/";

/** The real server's dev entry, with its SMTP server, the curated stations and the demo catalog. */
export interface ApiServer {
	url: string;
	/** Returns the code in the last mail that the SMTP server received for `email`. */
	readSignInCode(email: string): Promise<string>;
	/** Stops the process and drops its database. */
	close(): Promise<void>;
}

function createDatabaseUrl(): string {
	const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
	url.pathname = `tunebrook_e2e_${randomUUID().replaceAll("-", "")}`;
	return url.href;
}

function waitForUrl(child: ChildProcess): Promise<string> {
	return new Promise((resolveUrl, reject) => {
		let output = "";
		child.stdout?.on("data", (chunk: Buffer) => {
			output += chunk;
			const url = /^Server: (\S+)\n/m.exec(output)?.[1];
			if (url) {
				resolveUrl(url);
			}
		});
		child.once("exit", (exitCode) =>
			reject(new Error(`The server exited with code ${exitCode} before it listened.`)),
		);
	});
}

/** Listens on a free port, with a new database on the PostgreSQL server of DATABASE_URL. */
export async function startApiServer(): Promise<ApiServer> {
	const options = {
		cwd: SERVER_DIRECTORY,
		env: { ...process.env, PORT: "0", DATABASE_URL: createDatabaseUrl() },
	};
	const child = spawn(process.execPath, [...LOADER_ARGUMENTS, "dev/main.ts"], {
		...options,
		stdio: ["ignore", "pipe", "inherit"],
	});
	const exit = once(child, "exit");
	const url = await waitForUrl(child);
	return {
		url,
		async readSignInCode(email) {
			const response = await fetch(`${url}/dev/mail?${new URLSearchParams({ email })}`);
			if (!response.ok) {
				throw new Error(`GET /dev/mail for email="${email}" returned ${response.status}.`);
			}
			return (await response.json()).code;
		},
		async close() {
			child.kill();
			await exit;
			await promisify(execFile)(
				process.execPath,
				[...LOADER_ARGUMENTS, "dev/drop-database.ts"],
				options,
			);
		},
	};
}
