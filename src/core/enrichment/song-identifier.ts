import pLimit from "p-limit";
import type { ApiClient, ApiSchemas } from "../api/api-client";
import type { Platform } from "../platform";
import type { PlaybackController } from "../playback/playback-controller";
import { sleep, throwIfCancelled } from "../utilities/async";
import { getParentPath } from "../utilities/paths";
import { CatalogError } from "./catalog-failure";

export const RECORDING_DURATION_MS = 10_000;
export const RECORDING_PATH = "recordings/identification.m4a";
const MIN_CONFIDENCE = 0.5;
/** On Android the timeout includes sending the body of about 160 KB. */
const UPLOAD_TIMEOUT_MS = 60_000;
const MIN_LEVEL_DECIBELS = -60;

export type IdentificationMatch = ApiSchemas["IdentificationMatchDto"];

export interface LevelSample {
	elapsedMs: number;
	/** From 0 for silence to 1 for full scale. */
	level: number;
}

export interface IdentificationOptions {
	signal: AbortSignal;
	onLevel: (sample: LevelSample) => void;
	onRecorded: () => void;
}

interface SongIdentifierDependencies {
	platform: Pick<Platform, "audioRecorder" | "clock" | "fileSystem" | "permissions">;
	api: Pick<ApiClient, "send" | "assertAvailable">;
	playback: Pick<PlaybackController, "status" | "play" | "pause">;
}

/** Identifies the song that the microphone hears. */
export class SongIdentifier {
	/** A cancelled attempt releases the microphone and its file before the next one starts. */
	private readonly limitAttempts = pLimit(1);

	constructor(private readonly dependencies: SongIdentifierDependencies) {}

	/** Returns null without a confident match. Rejects with CatalogError, ApiError or CancelledError. */
	identifySong(options: IdentificationOptions): Promise<IdentificationMatch | null> {
		return this.limitAttempts(async () => {
			await this.checkPreconditions();
			throwIfCancelled(options.signal);
			try {
				await this.recordWithPlaybackPaused(options);
				options.onRecorded();
				return await this.uploadRecording(options.signal);
			} finally {
				await this.dependencies.platform.fileSystem.deleteFile(RECORDING_PATH);
			}
		});
	}

	/** Deletes the recording of an attempt that a kill interrupted. */
	deleteLeftoverRecording(): Promise<void> {
		const { fileSystem } = this.dependencies.platform;
		return this.limitAttempts(async () => {
			if (await fileSystem.getFileInfo(RECORDING_PATH)) {
				await fileSystem.deleteFile(RECORDING_PATH);
			}
		});
	}

	private async checkPreconditions(): Promise<void> {
		const { platform, api } = this.dependencies;
		api.assertAvailable();
		if ((await platform.permissions.request("microphone")) !== "granted") {
			throw new CatalogError("microphoneDenied");
		}
	}

	/** The phone's own playback would mask the song, and would put library audio in the upload. */
	private async recordWithPlaybackPaused(options: IdentificationOptions): Promise<void> {
		const { playback } = this.dependencies;
		const wasPlaying = playback.status.get() !== "paused";
		if (wasPlaying) {
			playback.pause();
		}
		try {
			await this.recordAudio(options);
		} catch (error) {
			throwIfCancelled(options.signal);
			throw new CatalogError("recordingFailed", { cause: error });
		} finally {
			if (wasPlaying) {
				playback.play();
			}
		}
	}

	private async recordAudio({ signal, onLevel }: IdentificationOptions): Promise<void> {
		const { audioRecorder, clock, fileSystem } = this.dependencies.platform;
		await fileSystem.createDirectory(getParentPath(RECORDING_PATH));
		let startedAt: number | undefined;
		await audioRecorder.startRecording(RECORDING_PATH, (decibels) => {
			startedAt ??= clock.now();
			const level = Math.min(Math.max(1 - decibels / MIN_LEVEL_DECIBELS, 0), 1);
			onLevel({ elapsedMs: clock.now() - startedAt, level });
		});
		try {
			await sleep(clock, RECORDING_DURATION_MS, signal);
		} finally {
			await audioRecorder.stopRecording();
		}
	}

	private async uploadRecording(signal: AbortSignal): Promise<IdentificationMatch | null> {
		const { platform, api } = this.dependencies;
		const response = await api.send<ApiSchemas["IdentificationResultDto"]>({
			method: "POST",
			url: "/identify",
			data: await platform.audioRecorder.createUploadForm("audio", RECORDING_PATH),
			timeout: UPLOAD_TIMEOUT_MS,
			signal,
		});
		const [bestMatch] = response.data.matches;
		return bestMatch && bestMatch.confidence >= MIN_CONFIDENCE ? bestMatch : null;
	}
}
