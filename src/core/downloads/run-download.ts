import type { Track } from "../models/track";
import type { ExistingTask } from "../platform/downloader";
import type { DownloadDependencies } from "./dependencies";
import { TransferError } from "./transfer-error";
import type { TransferOptions, TransferService } from "./transfer-service";
import type { TransferTask } from "./transfer-task";
import type { VerifiedFile } from "./verify-transfer";

/** A transfer that an earlier launch started. */
export interface RecoveredTransfer {
	task: TransferTask;
	existingTask: ExistingTask | undefined;
}

/** Both services keep what they fetch. Audio without a cover or lyrics is still a download. */
async function fetchCoverAndLyrics(
	{ covers, lyrics }: Pick<DownloadDependencies, "covers" | "lyrics">,
	track: Track,
): Promise<void> {
	await Promise.allSettled([lyrics.getLyrics(track), covers.getCoverUri(track.coverRef, "large")]);
}

/** Returns null when a recovered transfer cannot be finished, and must start again. */
export async function runDownload(
	dependencies: Pick<DownloadDependencies, "covers" | "lyrics"> & { transfers: TransferService },
	track: Track,
	options: TransferOptions,
	recovered: RecoveredTransfer | undefined,
): Promise<VerifiedFile | null> {
	const { transfers } = dependencies;
	const file = recovered
		? await transfers
				.continueTransfer(track, recovered.task, recovered.existingTask, options)
				.catch((error: unknown) => {
					if (error instanceof TransferError) {
						return null;
					}
					throw error;
				})
		: await transfers.transferTrack(track, options);
	if (file) {
		await fetchCoverAndLyrics(dependencies, track);
	}
	return file;
}
