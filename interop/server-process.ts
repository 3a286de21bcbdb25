import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import { listenOnLoopback } from "@dev/servers/listen";

export async function findUnusedUrl(): Promise<string> {
	const server = await listenOnLoopback(() => undefined);
	await server.close();
	return server.url;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
	if (child.exitCode === null && child.signalCode === null) {
		child.kill();
		await once(child, "exit");
	}
}
