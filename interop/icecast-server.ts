import { type ChildProcess, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chmod, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { RunningServer } from "@dev/servers/listen";
import { waitUntil } from "@dev/testing/wait-until";
import { findUnusedUrl, stopProcess } from "./server-process";

/** Icecast sends titles in Latin-1 unless a mount names another charset. */
export const MOUNTS = { utf8: "/utf8.mp3", latin1: "/latin1.mp3" };

export interface RunningIcecast extends RunningServer {
	setTitle(mount: string, title: string): Promise<void>;
}

function formatConfiguration(directory: string, port: string, password: string): string {
	// Icecast refuses to run as root.
	const owner = "<changeowner><user>nobody</user><group>nogroup</group></changeowner>";
	return `<icecast>
	<hostname>127.0.0.1</hostname>
	<listen-socket><port>${port}</port><bind-address>127.0.0.1</bind-address></listen-socket>
	<authentication><source-password>${password}</source-password></authentication>
	<mount><mount-name>${MOUNTS.utf8}</mount-name><charset>UTF-8</charset></mount>
	<paths>
		<logdir>${directory}</logdir>
		<webroot>${directory}</webroot>
		<adminroot>${directory}</adminroot>
	</paths>
	<logging><accesslog>-</accesslog><errorlog>-</errorlog></logging>
	<security>${process.getuid?.() === 0 ? owner : ""}</security>
</icecast>`;
}

function startSource(sourceUrl: string): ChildProcess {
	const options = "-re -f lavfi -i sine=440 -b:a 192k -content_type audio/mpeg -f mp3";
	return spawn("ffmpeg", [...options.split(" "), sourceUrl], { stdio: "ignore" });
}

async function fetchStatus(url: string, headers?: Record<string, string>): Promise<number | null> {
	const response = await fetch(url, { headers }).catch(() => null);
	await response?.body?.cancel();
	return response?.status ?? null;
}

/** Serves a tone on each of MOUNTS, on loopback with the installed Icecast. */
export async function startIcecast(): Promise<RunningIcecast> {
	const directory = await mkdtemp(join(tmpdir(), "tunebrook-icecast-"));
	await chmod(directory, 0o755);
	const url = await findUnusedUrl();
	const { host, port } = new URL(url);
	const password = randomUUID();
	const configurationPath = join(directory, "icecast.xml");
	await writeFile(configurationPath, formatConfiguration(directory, port, password));
	const children = [spawn("icecast2", ["-c", configurationPath], { stdio: "ignore" })];
	const close = async (): Promise<void> => {
		await Promise.all(children.map(stopProcess));
		await rm(directory, { recursive: true });
	};
	try {
		await waitUntil(() => fetchStatus(url));
		for (const mount of Object.values(MOUNTS)) {
			children.push(startSource(`icecast://source:${password}@${host}${mount}`));
			await waitUntil(async () => (await fetchStatus(url + mount)) === 200);
		}
	} catch (error) {
		await close();
		throw error;
	}
	return {
		url,
		close,
		async setTitle(mount, song) {
			const query = new URLSearchParams({ mode: "updinfo", charset: "UTF-8", mount, song });
			const headers = { Authorization: `Basic ${btoa(`source:${password}`)}` };
			const status = await fetchStatus(`${url}/admin/metadata?${query}`, headers);
			if (status !== 200) {
				throw new Error(`Setting the title of mount=${mount} returned status ${status}.`);
			}
		},
	};
}
