import type { Services } from "~/core/create-services";
import { TITLE_SORT } from "~/core/models/sort";
import { LOCAL_SOURCE_ID } from "~/core/models/source";
import type { Track } from "~/core/models/track";
import { addFakeSource } from "../fakes/add-fake-source";
import type { FakeFile } from "../servers/fake-library";
import type { RemoteProvider } from "../servers/fake-providers-server";
import type { TestDevice } from "./test-device";

/** Puts `files` on the fake provider, signs in and scans everything. Returns the source id. */
export async function connectFakeSource(
	device: TestDevice,
	provider: RemoteProvider,
	files: FakeFile[],
): Promise<string> {
	device.server.getLibrary(provider).files = files;
	const sourceId = await addFakeSource(device.services, provider, device.server);
	await device.services.scanner.scan(sourceId);
	return sourceId;
}

/** Writes `files` to the phone, grants the permission and scans the "Music" directory. */
export async function scanPhoneFiles(
	device: TestDevice,
	files: Pick<FakeFile, "path" | "bytes">[],
): Promise<void> {
	for (const file of files) {
		await device.writePhoneFile(file.path, file.bytes);
	}
	await device.services.localLibrary.requestAccess();
	await device.services.scanner.scan(LOCAL_SOURCE_ID);
}

/** All listed tracks, by title. */
export function listSongs(services: Services): Promise<Track[]> {
	return services.library.listTracks({ kind: "songs", sort: TITLE_SORT, isOfflineOnly: false });
}

export async function findSong(services: Services, title: string): Promise<Track> {
	const track = (await listSongs(services)).find((candidate) => candidate.title === title);
	if (!track) {
		throw new Error(`No listed track has the title "${title}".`);
	}
	return track;
}
