import { createLandmarks, type Landmark } from "./landmarks.js";
import { findPeaks, type Peak } from "./peaks.js";
import { BIN_COUNT, computeSpectrogram, emphasizeOnsets } from "./spectrogram.js";

export interface RecordingPeaks {
	/** Sparse, because each adds rows to the index that finds candidates. */
	anchors: Peak[];
	/** Dense, and read only to verify a candidate. */
	verificationPeaks: Peak[];
}

/** A change to any constant of this directory invalidates the stored fingerprints. */
export interface Fingerprint {
	landmarks: Landmark[];
	/** Each verification peak as `frame * BIN_COUNT + bin`. */
	peakIndices: number[];
}

export const ANCHOR_BIN_RADIUS = 5;

export function findRecordingPeaks(samples: Int16Array): RecordingPeaks {
	const onsets = emphasizeOnsets(computeSpectrogram(samples));
	return {
		anchors: findPeaks(onsets, { binRadius: ANCHOR_BIN_RADIUS, peaksPerBlock: 12 }),
		verificationPeaks: findPeaks(onsets, { binRadius: 3, peaksPerBlock: 40 }),
	};
}

export function createFingerprint({ anchors, verificationPeaks }: RecordingPeaks): Fingerprint {
	return {
		landmarks: createLandmarks(anchors, { pairsPerAnchor: 3, frameTolerance: 0 }),
		peakIndices: verificationPeaks.map(({ frame, bin }) => frame * BIN_COUNT + bin),
	};
}
