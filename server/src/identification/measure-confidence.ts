import type { Peak } from "../catalog/fingerprint/peaks.js";
import { BIN_COUNT } from "../catalog/fingerprint/spectrogram.js";

/** The coverage at which the confidence is 0.5. docs/catalog.md describes its calibration. */
const COVERAGE_THRESHOLD = 0.3;
const CONFIDENCE_STEEPNESS = 4;
/** Added to the denominator of the coverage, so that a few peaks cannot match by chance. */
const PRIOR_MISS_COUNT = 20;

const BIN_DELTAS = [-1, 0, 1];
/** Reverberation delays the peaks of an excerpt more often than it advances them. */
const FRAME_DELTAS = [-2, -1, 0, 1];

/**
 * Rates from 0 to 1 how well a recording explains the excerpt's prominent peaks. A count of
 * matches would fall with noise and rise for other music that shares an instrument; the share of
 * prominent peaks that match (the coverage) does neither.
 */
export function measureConfidence(
	prominentPeaks: Peak[],
	recordingPeakIndices: Set<number>,
	frameOffset: number,
): number {
	const matchCount = prominentPeaks.filter(({ frame, bin }) =>
		FRAME_DELTAS.some((frameDelta) =>
			BIN_DELTAS.some((binDelta) =>
				recordingPeakIndices.has((frame + frameOffset + frameDelta) * BIN_COUNT + bin + binDelta),
			),
		),
	).length;
	const coverage = matchCount / (prominentPeaks.length + PRIOR_MISS_COUNT);
	const odds = (coverage / COVERAGE_THRESHOLD) ** CONFIDENCE_STEEPNESS;
	return odds / (1 + odds);
}
