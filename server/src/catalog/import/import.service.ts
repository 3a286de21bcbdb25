import { existsSync } from "node:fs";
import { stat } from "node:fs/promises";
import { Injectable } from "@nestjs/common";
import { parseFile } from "music-metadata";
import { DatabaseUnavailableException } from "../../database/database.exceptions.js";
import { describeError } from "../../errors/describe-error.js";
import { AudioDecoder } from "../fingerprint/audio-decoder.js";
import {
	createFingerprint,
	type Fingerprint,
	findRecordingPeaks,
} from "../fingerprint/fingerprint.js";
import { findSourceFiles, type ImportProblem, type SourceFiles } from "./find-source-files.js";
import { ImportRepository } from "./import.repository.js";
import { readCover } from "./read-cover.js";
import { readLyrics } from "./read-lyrics.js";
import { readTags } from "./read-tags.js";

type ImportOutcome = "imported" | "unchanged" | "skipped";

export interface ImportProgress {
	path: string;
	outcome: ImportOutcome;
	completedCount: number;
	totalCount: number;
}

export interface ImportSummary {
	importedCount: number;
	unchangedCount: number;
	skipped: ImportProblem[];
	/** Recordings that were imported without their unreadable cover or lyrics. */
	warnings: ImportProblem[];
	isFfmpegAvailable: boolean;
}

export const FILE_DECODE_LIMITS = { maxSeconds: 30 * 60, timeoutMs: 5 * 60_000 };

@Injectable()
export class ImportService {
	constructor(
		private readonly repository: ImportRepository,
		private readonly decoder: AudioDecoder,
	) {}

	async importDirectory(
		directory: string,
		onProgress?: (progress: ImportProgress) => void,
	): Promise<ImportSummary> {
		const { sources, skipped } = await findSourceFiles(directory);
		const summary: ImportSummary = {
			importedCount: 0,
			unchangedCount: 0,
			skipped,
			warnings: [],
			isFfmpegAvailable: await this.decoder.isAvailable(),
		};
		for (const [index, source] of sources.entries()) {
			const path = source.audioPath;
			let outcome: ImportOutcome = "skipped";
			try {
				outcome = await this.importSource(source, summary);
				summary[`${outcome}Count`]++;
			} catch (error) {
				if (error instanceof DatabaseUnavailableException) {
					throw error;
				}
				skipped.push({ path, reason: describeError(error) });
			}
			onProgress?.({ path, outcome, completedCount: index + 1, totalCount: sources.length });
		}
		await this.repository.deleteUnusedCovers();
		return summary;
	}

	private async importSource(
		source: SourceFiles,
		{ isFfmpegAvailable, warnings }: ImportSummary,
	): Promise<"imported" | "unchanged"> {
		const sourcePath = source.audioPath;
		const sourceVersion = await readSourceVersion(source);
		const state = await this.repository.findImportState(sourcePath);
		if (state?.sourceVersion === sourceVersion && (state.hasFingerprint || !isFfmpegAvailable)) {
			return "unchanged";
		}
		const metadata = await parseFile(sourcePath, { duration: true, id3v23Separator: "" });
		const tags = readTags(metadata);
		const previousPath = await this.repository.findDuplicatePath(sourcePath, tags);
		if (previousPath && existsSync(previousPath)) {
			throw new Error(`Duplicate of ${previousPath}`);
		}

		function reportOmission(partName: string, error: unknown): null {
			warnings.push({ path: sourcePath, reason: `No ${partName}: ${describeError(error)}` });
			return null;
		}

		const fingerprint = isFfmpegAvailable ? await this.fingerprintFile(sourcePath) : null;
		const cover = await readCover(source.coverPath, metadata.common.picture ?? []).catch(
			(error: unknown) => reportOmission("cover", error),
		);
		const lyrics = await readLyrics(source.lyricsPath, metadata.common.lyrics ?? []).catch(
			(error: unknown) => reportOmission("lyrics", error),
		);
		await this.repository.saveRecording(
			{ sourcePath, sourceVersion, tags, cover, lyrics, fingerprint },
			previousPath,
		);
		return "imported";
	}

	private async fingerprintFile(path: string): Promise<Fingerprint> {
		const samples = await this.decoder.decodeFile(path, FILE_DECODE_LIMITS);
		return createFingerprint(findRecordingPeaks(samples));
	}
}

async function readSourceVersion(source: SourceFiles): Promise<string> {
	const paths = [source.audioPath, source.lyricsPath, source.coverPath];
	const statuses = await Promise.all(paths.map((path) => (path ? stat(path) : null)));
	return statuses.map((status) => (status ? `${status.size}@${status.mtimeMs}` : "-")).join(" ");
}
