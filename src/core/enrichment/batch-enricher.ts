import { CancelledError } from "../utilities/async";
import { ObservableValue, type ReadonlyValue } from "../utilities/observable-value";
import { classifyFailure } from "./catalog-failure";
import { type EnrichTrackDependencies, enrichTrack, type TrackResult } from "./enrich-track";
import { PacedLookup, type PacedLookupDependencies } from "./paced-lookup";

export interface BatchRequest {
	/** Identifies the album or playlist. */
	collectionKey: string;
	name: string;
	trackIds: readonly number[];
	shouldOverwrite: boolean;
}

export interface Batch extends BatchRequest {
	status: "running" | "cancelled" | "finished";
	/** The results so far, parallel to `trackIds`. */
	results: readonly TrackResult[];
}

export function countResults(
	results: readonly TrackResult[],
	outcome: TrackResult["outcome"],
): number {
	return results.filter((result) => result.outcome === outcome).length;
}

/** Enriches one album or playlist at a time. A batch outlives its screen, since it can take hours. */
export class BatchEnricher {
	private readonly currentBatch = new ObservableValue<Batch | null>(null);
	/** The running batch, or the last one until it is dismissed. */
	readonly batch: ReadonlyValue<Batch | null> = this.currentBatch;
	private readonly pacedLookup: PacedLookup;
	private abortController: AbortController | null = null;

	constructor(private readonly dependencies: EnrichTrackDependencies & PacedLookupDependencies) {
		this.pacedLookup = new PacedLookup(dependencies);
	}

	/** Resolves when the batch has finished or was cancelled. */
	async runBatch(request: BatchRequest): Promise<Batch> {
		if (this.abortController) {
			throw new Error(`runBatch("${request.collectionKey}") was called while a batch is running.`);
		}
		this.abortController = new AbortController();
		const { signal } = this.abortController;
		let results: TrackResult[] = [];
		for (const trackId of request.trackIds) {
			this.currentBatch.set({ ...request, status: "running", results });
			const result = signal.aborted ? null : await this.processTrack(trackId, request, signal);
			if (!result) {
				break;
			}
			results = [...results, result];
		}
		const status = results.length === request.trackIds.length ? "finished" : "cancelled";
		const batch: Batch = { ...request, status, results };
		this.abortController = null;
		this.currentBatch.set(batch);
		return batch;
	}

	/** Keeps the changes made so far. */
	cancelBatch(): void {
		this.abortController?.abort();
	}

	/** Forgets the results of the batch of `collectionKey`, if it has ended. */
	dismissBatch(collectionKey: string): void {
		if (!this.abortController && this.batch.get()?.collectionKey === collectionKey) {
			this.currentBatch.set(null);
		}
	}

	/** Returns null when cancelled. */
	private async processTrack(
		trackId: number,
		{ shouldOverwrite }: BatchRequest,
		signal: AbortSignal,
	): Promise<TrackResult | null> {
		try {
			return await enrichTrack(this.dependencies, trackId, {
				shouldOverwrite,
				lookUpTrack: (track) => this.pacedLookup.lookUpRecording(track, signal),
			});
		} catch (error) {
			return error instanceof CancelledError
				? null
				: { outcome: "failed", reason: classifyFailure(error) };
		}
	}
}
