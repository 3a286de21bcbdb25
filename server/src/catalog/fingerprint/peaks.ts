import { BIN_COUNT, countFrames, type Spectrogram } from "./spectrogram.js";

export interface Peak {
	frame: number;
	bin: number;
	strength: number;
}

interface PeakOptions {
	binRadius: number;
	/** The strongest peaks that are kept in each block of about one second. */
	peaksPerBlock: number;
}

const FRAME_RADIUS = 4;
const FRAMES_PER_BLOCK = 32;
/** Above the rounding noise of 16-bit samples, so that silence has no peaks. */
const MIN_STRENGTH = 330;

/** Returns local maxima of `spectrogram`, ordered by frame and then by bin. */
export function findPeaks(spectrogram: Spectrogram, options: PeakOptions): Peak[] {
	const frameCount = countFrames(spectrogram);
	const peaks: Peak[] = [];
	for (let startFrame = 0; startFrame < frameCount; startFrame += FRAMES_PER_BLOCK) {
		const endFrame = Math.min(startFrame + FRAMES_PER_BLOCK, frameCount);
		const maxima: Peak[] = [];
		for (let frame = startFrame; frame < endFrame; frame++) {
			for (let bin = 0; bin < BIN_COUNT; bin++) {
				const strength = spectrogram[frame * BIN_COUNT + bin] ?? 0;
				// The smallest neighborhood rejects most points at a fraction of the cost.
				if (
					strength >= MIN_STRENGTH &&
					isMaximum(spectrogram, frame, bin, 1, 1) &&
					isMaximum(spectrogram, frame, bin, FRAME_RADIUS, options.binRadius)
				) {
					maxima.push({ frame, bin, strength });
				}
			}
		}
		peaks.push(...selectStrongest(maxima, options.peaksPerBlock));
	}
	return peaks.sort((left, right) => left.frame - right.frame || left.bin - right.bin);
}

export function selectStrongest(peaks: Peak[], count: number): Peak[] {
	return peaks.toSorted((left, right) => right.strength - left.strength).slice(0, count);
}

function isMaximum(
	spectrogram: Spectrogram,
	centerFrame: number,
	centerBin: number,
	frameRadius: number,
	binRadius: number,
): boolean {
	const value = spectrogram[centerFrame * BIN_COUNT + centerBin] ?? 0;
	const lastFrame = Math.min(countFrames(spectrogram) - 1, centerFrame + frameRadius);
	const lastBin = Math.min(BIN_COUNT - 1, centerBin + binRadius);
	for (let frame = Math.max(0, centerFrame - frameRadius); frame <= lastFrame; frame++) {
		for (let bin = Math.max(0, centerBin - binRadius); bin <= lastBin; bin++) {
			if ((spectrogram[frame * BIN_COUNT + bin] ?? 0) > value) {
				return false;
			}
		}
	}
	return true;
}
