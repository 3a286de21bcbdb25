import { existsSync, statSync } from "node:fs";
import { resolve } from "node:path";
import concurrently from "concurrently";
import { SERVER_PROVIDERS } from "~/core/models/source";
import { DEFAULT_BACKEND_PORT } from "./preview/preview-protocol";
import { type PreviewBackend, startPreviewBackend } from "./preview/start-preview-backend";

const REPOSITORY_DIRECTORY = resolve(__dirname, "..");
const PREVIEW_PORT = 8081;
const PROVIDERS_PORT = 8083;
const apiUrl = `http://127.0.0.1:${process.env.PORT ?? 3000}`;

function readMusicDirectory(): string | undefined {
	const { MUSIC_DIRECTORY, INIT_CWD = "" } = process.env;
	const directory = MUSIC_DIRECTORY ? resolve(INIT_CWD, MUSIC_DIRECTORY) : undefined;
	if (directory && !statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
		throw new Error(`MUSIC_DIRECTORY="${MUSIC_DIRECTORY}" is not a directory.`);
	}
	return directory;
}

function printAddresses({ server }: PreviewBackend): void {
	const lines = [
		["App preview", `http://localhost:${PREVIEW_PORT}`],
		["Server", apiUrl],
		...SERVER_PROVIDERS.map((provider) => [`Fake ${provider}`, `${server.url}/${provider}`]),
		["Media server login", `${server.login.username} / ${server.login.password}`],
		["Cloud drives", 'press "Allow" on the fake consent page'],
	];
	console.log(lines.map(([label, value]) => `${label?.padEnd(20)}${value}`).join("\n"));
}

function listCommands(): { name: string; command: string }[] {
	const preview = {
		name: "preview",
		command: `expo start dev --web --localhost --port ${PREVIEW_PORT}`,
	};
	if (!existsSync(resolve(REPOSITORY_DIRECTORY, "server/node_modules"))) {
		console.log('The server is not started: run "npm ci --prefix server" first.');
		return [preview];
	}
	return [preview, { name: "server", command: "npm run --silent dev --prefix server" }];
}

async function startDevelopment(): Promise<void> {
	const backend = await startPreviewBackend({
		apiUrl,
		port: DEFAULT_BACKEND_PORT,
		providersPort: PROVIDERS_PORT,
		dataDirectory: resolve(__dirname, ".data"),
		musicDirectory: readMusicDirectory(),
		hasDeveloperPanel: true,
	});
	printAddresses(backend);
	// The preview uses no Expo service, so it starts without an account or a network.
	const env = {
		BROWSER: "none",
		EXPO_NO_TELEMETRY: "1",
		EXPO_OFFLINE: "1",
		EXPO_UNSTABLE_HEADLESS: "1",
	};
	// The preview outlives a server that fails, because listening needs no account.
	const { result } = concurrently(
		listCommands().map((command) => ({ ...command, env })),
		{ cwd: REPOSITORY_DIRECTORY, successCondition: "command-preview" },
	);
	process.exitCode = await result.then(
		() => 0,
		() => 1,
	);
	await backend.close();
}

startDevelopment().catch((error: Error) => {
	console.error(error.message);
	process.exit(1);
});
