import { availableParallelism } from "node:os";
import { HttpStatus, Injectable } from "@nestjs/common";
import pLimit from "p-limit";
import {
	AudioDecoder,
	FfmpegUnavailableError,
	UndecodableAudioError,
} from "../catalog/fingerprint/audio-decoder.js";
import { FingerprintRepository } from "../catalog/fingerprint/fingerprint.repository.js";
import { SAMPLE_RATE } from "../catalog/fingerprint/spectrogram.js";
import { RecordingRepository } from "../catalog/recording.repository.js";
import { ApiException } from "../errors/api.exception.js";
import type { IdentificationResultDto } from "./identification.dto.js";
import type { VerifiedCandidate } from "./matching.worker.js";
import { MatchingWorkerPool } from "./matching-worker-pool.js";

const MAX_AUDIO_SECONDS = 30;
const DECODE_TIMEOUT_MS = 10_000;
const MAX_ACTIVE_REQUEST_COUNT = 16;
const MAX_MATCH_COUNT = 3;
const MIN_REPORTED_CONFIDENCE = 0.25;

@Injectable()
export class IdentificationService {
	/** Starting a process blocks the event loop, and a burst of starts would stall every route. */
	private readonly limitDecoding = pLimit(availableParallelism());
	private activeRequestCount = 0;

	constructor(
		private readonly decoder: AudioDecoder,
		private readonly workers: MatchingWorkerPool,
		private readonly fingerprints: FingerprintRepository,
		private readonly recordings: RecordingRepository,
	) {}

	async identifyRecording(audio: Buffer): Promise<IdentificationResultDto> {
		if (this.activeRequestCount >= MAX_ACTIVE_REQUEST_COUNT) {
			const message = `${MAX_ACTIVE_REQUEST_COUNT} identifications are in progress; retry shortly`;
			throw new ApiException(HttpStatus.SERVICE_UNAVAILABLE, "IDENTIFICATION_BUSY", message);
		}
		this.activeRequestCount++;
		try {
			const samples = await this.limitDecoding(() => this.decodeAudio(audio));
			return await this.loadMatches(await this.matchSamples(samples));
		} finally {
			this.activeRequestCount--;
		}
	}

	private async decodeAudio(audio: Buffer): Promise<Int16Array> {
		const samples = await this.decoder
			.decodeUpload(audio, { maxSeconds: MAX_AUDIO_SECONDS + 1, timeoutMs: DECODE_TIMEOUT_MS })
			.catch((error: unknown) => {
				throw toApiException(error);
			});
		if (Math.floor(samples.length / SAMPLE_RATE) > MAX_AUDIO_SECONDS) {
			const message = `audio must not be longer than ${MAX_AUDIO_SECONDS} s`;
			throw new ApiException(HttpStatus.UNPROCESSABLE_ENTITY, "AUDIO_TOO_LONG", message);
		}
		return samples;
	}

	private async matchSamples(samples: Int16Array): Promise<VerifiedCandidate[]> {
		const { landmarks, prominentPeaks } = await this.workers.runTask("analyzeExcerpt", samples);
		const hashes = [...new Set(landmarks.map(({ hash }) => hash))];
		const encodedPostings = await this.fingerprints.findEncodedPostings(hashes);
		const candidates = await this.workers.runTask("selectCandidates", {
			landmarks,
			encodedPostings,
		});
		const encodedPeaks = await this.fingerprints.findEncodedPeaks(
			candidates.map(({ recordingId }) => recordingId),
		);
		return this.workers.runTask("verifyCandidates", { prominentPeaks, candidates, encodedPeaks });
	}

	private async loadMatches(candidates: VerifiedCandidate[]): Promise<IdentificationResultDto> {
		const best = candidates
			.filter(({ confidence }) => confidence >= MIN_REPORTED_CONFIDENCE)
			.slice(0, MAX_MATCH_COUNT);
		const recordings = await this.recordings.findByIds(best.map(({ recordingId }) => recordingId));
		const matches = best.flatMap(({ recordingId, confidence }) => {
			const recording = recordings.get(recordingId);
			return recording ? [{ ...recording, confidence: Number(confidence.toFixed(3)) }] : [];
		});
		return { matches };
	}
}

function toApiException(error: unknown): unknown {
	if (error instanceof FfmpegUnavailableError) {
		const message = "Identification is unavailable because the server cannot run ffmpeg";
		const status = HttpStatus.SERVICE_UNAVAILABLE;
		return new ApiException(status, "IDENTIFICATION_UNAVAILABLE", message, error);
	}
	if (error instanceof UndecodableAudioError) {
		return new ApiException(HttpStatus.UNPROCESSABLE_ENTITY, "UNDECODABLE_AUDIO", error.message);
	}
	return error;
}
