import { ANCHOR_BIN_RADIUS } from "../catalog/fingerprint/fingerprint.js";
import { createLandmarks, type Landmark } from "../catalog/fingerprint/landmarks.js";
import { findPeaks, type Peak } from "../catalog/fingerprint/peaks.js";
import {
	BIN_COUNT,
	computeSpectrogram,
	countFrames,
	emphasizeOnsets,
	SAMPLE_RATE,
	type Spectrogram,
} from "../catalog/fingerprint/spectrogram.js";

export interface ExcerptAnalysis {
	/** Denser than a recording's landmarks, because noise replaces many of the peaks. */
	landmarks: Landmark[];
	/** The peaks that stand out from the background noise. */
	prominentPeaks: Peak[];
}

const ANALYZED_SECONDS = 10;
const MIN_PROMINENCE = 3;
const BACKGROUND_BIN_RADIUS = 40;
const BACKGROUND_FRAME_RADIUS = 60;

export function analyzeExcerpt(samples: Int16Array): ExcerptAnalysis {
	const magnitudes = computeSpectrogram(samples.subarray(0, ANALYZED_SECONDS * SAMPLE_RATE));
	const peaks = findPeaks(emphasizeOnsets(magnitudes), {
		binRadius: ANCHOR_BIN_RADIUS,
		peaksPerBlock: 25,
	});
	return {
		landmarks: createLandmarks(peaks, { pairsPerAnchor: 8, frameTolerance: 1 }),
		prominentPeaks: peaks.filter((peak) => measureProminence(magnitudes, peak) > MIN_PROMINENCE),
	};
}

/** Returns the magnitude at `peak` divided by the mean magnitude around it. */
function measureProminence(magnitudes: Spectrogram, peak: Peak): number {
	const startFrame = Math.max(0, peak.frame - BACKGROUND_FRAME_RADIUS);
	const endFrame = Math.min(countFrames(magnitudes), peak.frame + BACKGROUND_FRAME_RADIUS + 1);
	const startBin = Math.max(0, peak.bin - BACKGROUND_BIN_RADIUS);
	const endBin = Math.min(BIN_COUNT, peak.bin + BACKGROUND_BIN_RADIUS + 1);
	let sum = 0;
	for (let frame = startFrame; frame < endFrame; frame++) {
		for (let bin = startBin; bin < endBin; bin++) {
			sum += magnitudes[frame * BIN_COUNT + bin] ?? 0;
		}
	}
	const mean = sum / ((endFrame - startFrame) * (endBin - startBin));
	return (magnitudes[peak.frame * BIN_COUNT + peak.bin] ?? 0) / mean;
}
