import { decodePeakIndices, decodePostings } from "../catalog/fingerprint/fingerprint-encoding.js";
import type { Landmark } from "../catalog/fingerprint/landmarks.js";
import type { Peak } from "../catalog/fingerprint/peaks.js";
import { type Candidate, findCandidates } from "./find-candidates.js";
import { measureConfidence } from "./measure-confidence.js";

export { analyzeExcerpt } from "./analyze-excerpt.js";

export interface VerifiedCandidate {
	recordingId: number;
	confidence: number;
}

export function selectCandidates(task: {
	landmarks: Landmark[];
	encodedPostings: Uint8Array;
}): Candidate[] {
	return findCandidates(task.landmarks, decodePostings(task.encodedPostings));
}

/** Returns the candidates with their confidence, best first. */
export function verifyCandidates(task: {
	prominentPeaks: Peak[];
	candidates: Candidate[];
	encodedPeaks: Map<number, Uint8Array>;
}): VerifiedCandidate[] {
	return task.candidates
		.map(({ recordingId, frameOffsets }) => {
			const bytes = task.encodedPeaks.get(recordingId);
			const peakIndices = new Set(bytes && decodePeakIndices(bytes));
			const confidences = frameOffsets.map((frameOffset) =>
				measureConfidence(task.prominentPeaks, peakIndices, frameOffset),
			);
			return { recordingId, confidence: Math.max(...confidences) };
		})
		.sort((left, right) => right.confidence - left.confidence);
}
