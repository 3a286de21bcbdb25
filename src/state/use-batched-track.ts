import type { UseQueryResult } from "@tanstack/react-query";
import type { Services } from "~/core/create-services";
import type { Track } from "~/core/models/track";
import { useServices } from "./services";
import { useDataQuery } from "./use-data-query";

/** Rows that scrolled out of view are dropped, so memory does not grow with the list. */
const RETENTION_MS = 10_000;

type Library = Services["library"];

interface Batch {
	trackIds: number[];
	result: Promise<Track[]>;
}

const openBatches = new WeakMap<Library, Batch>();

function openBatch(library: Library): Batch {
	const trackIds: number[] = [];
	const result = Promise.resolve().then(() => {
		openBatches.delete(library);
		return library.getTracks(trackIds);
	});
	openBatches.set(library, { trackIds, result });
	return { trackIds, result };
}

async function loadTrack(library: Library, trackId: number): Promise<Track | null> {
	const batch = openBatches.get(library) ?? openBatch(library);
	batch.trackIds.push(trackId);
	return (await batch.result).find(({ id }) => id === trackId) ?? null;
}

/**
 * The rows that mount together share one read. Unlike a page by offset, the cached track stays
 * valid when its row moves. The data is null for a track that is not in the library.
 */
export function useBatchedTrack(trackId: number): UseQueryResult<Track | null> {
	const { library } = useServices();
	return useDataQuery(["tracks"], ["batchedTrack", trackId], () => loadTrack(library, trackId), {
		gcTime: RETENTION_MS,
	});
}
