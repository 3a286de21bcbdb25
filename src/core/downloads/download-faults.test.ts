import { SeededRandom } from "@dev/demo/seeded-random";
import {
	interceptTransfers,
	launchWithRemoteSongs,
	listAudioPaths,
	readDownload,
} from "@dev/testing/download-helpers";
import type { TestDevice } from "@dev/testing/test-device";
import { useTestDevice } from "@dev/testing/use-test-device";
import { waitUntil } from "@dev/testing/wait-until";
import type { RequestHandler } from "express";

const getDevice = useTestDevice();
const TRACK_COUNT = 200;
const TRANSFER_FAULT_RATE = 0.2;
const MAX_WRITES_BETWEEN_KILLS = 300;
const MAX_BYTES_UNTIL_DISK_FULL = 300_000;

const TRANSFER_FAULTS: Record<string, RequestHandler> = {
	resetBeforeResponse: (request) => request.socket.destroy(),
	resetInBody: (_request, response, next) => {
		response.locals.contentFaults = { resetAfterBytes: 1500 };
		next();
	},
	unauthorized: (_request, response) => response.sendStatus(401),
	truncation: (_request, response, next) => {
		const writeBody = response.write.bind(response);
		response.write = (chunk: Uint8Array): boolean => {
			response.removeHeader("Content-Length");
			return writeBody(chunk.subarray(0, 1500));
		};
		next();
	},
	htmlBody: (_request, response) => response.send("<html>Bad gateway</html>"),
	subsonicErrorBody: (_request, response) =>
		response.json({ "subsonic-response": { status: "failed", error: { code: 0 } } }),
};

/** Runs one launch until its queue ends or it is killed at a random write. */
async function runLaunch(device: TestDevice, random: SeededRandom): Promise<"killed" | "ended"> {
	const { downloads } = await device.relaunch();
	const { process } = device;
	device.downloader.writableBytes = random.getNumber(0, MAX_BYTES_UNTIL_DISK_FULL);
	device.downloader.killBehavior = random.pickItem(["continue", "pause"] as const);
	await downloads.retryFailed();
	const killing = device.killAtWrite(Math.ceil(random.getNumber(0, MAX_WRITES_BETWEEN_KILLS)));
	await waitUntil(async () => {
		if (downloads.progress.get().size > 0) {
			return process.isKilled;
		}
		const summary = await Promise.race([downloads.getSummary(), killing]);
		return !summary || (summary.pendingCount === 0 && downloads.progress.get().size === 0);
	});
	return process.isKilled ? "killed" : "ended";
}

test("200 downloads survive resets, 401s, truncation, error bodies, a full disk and kills", async () => {
	const device = getDevice();
	const titles = Array.from({ length: TRACK_COUNT }, (_, index) => `Song ${index}`);
	const songs = await launchWithRemoteSongs(device, titles, { durationMs: 720 });
	const transferRandom = new SeededRandom("transfers");
	const launchRandom = new SeededRandom("launches");
	const observedFaults = new Set<string>();
	interceptTransfers(device, (request, response, next) => {
		if (transferRandom.getNumber() >= TRANSFER_FAULT_RATE) {
			return next();
		}
		const [name, injectFault] = transferRandom.pickItem(Object.entries(TRANSFER_FAULTS));
		observedFaults.add(name);
		return injectFault(request, response, next);
	});
	await device.services.downloads.enqueue(songs.map((song) => song.id));

	for (let doneCount = 0; doneCount < TRACK_COUNT;) {
		if ((await runLaunch(device, launchRandom)) === "killed") {
			observedFaults.add("kill");
			continue;
		}
		const { downloads } = device.services;
		const [firstItem] = await downloads.listItems({ offset: 0, limit: 1 });
		observedFaults.add(firstItem?.failureCause ?? "none");
		({ doneCount } = await downloads.getSummary());
		expect(await listAudioPaths(device)).toHaveLength(doneCount);
	}

	expect([...observedFaults]).toEqual(
		expect.arrayContaining([...Object.keys(TRANSFER_FAULTS), "kill", "storageFull"]),
	);
	const corruptTitles: string[] = [];
	for (const { id, track, file } of songs) {
		if (!Buffer.from(file.bytes).equals((await readDownload(device, id)) ?? Buffer.alloc(0))) {
			corruptTitles.push(track.title);
		}
	}
	expect(corruptTitles).toEqual([]);
	expect(device.downloader.taskCount).toBe(0);
}, 300_000);
