import { type Peak, selectStrongest } from "./peaks.js";

/** A pair of peaks. The hash holds both bins and their distance in frames. */
export interface Landmark {
	hash: number;
	/** The frame of the earlier peak, which is called the anchor. */
	frame: number;
	anchorIndex: number;
}

interface LandmarkOptions {
	pairsPerAnchor: number;
	/** Also emits the hashes of distances that differ by up to this many frames. */
	frameTolerance: number;
}

const MAX_FRAME_DISTANCE = 31;

/** Pairs each of `peaks`, which are ordered by frame, with the strongest of the next second. */
export function createLandmarks(peaks: Peak[], options: LandmarkOptions): Landmark[] {
	const landmarks: Landmark[] = [];
	let endIndex = 0;
	for (const [anchorIndex, anchor] of peaks.entries()) {
		while ((peaks[endIndex]?.frame ?? Infinity) <= anchor.frame + MAX_FRAME_DISTANCE) {
			endIndex++;
		}
		const targets = selectStrongest(peaks.slice(anchorIndex + 1, endIndex), options.pairsPerAnchor);
		for (const target of targets) {
			const distance = target.frame - anchor.frame;
			const first = Math.max(0, distance - options.frameTolerance);
			const last = Math.min(MAX_FRAME_DISTANCE, distance + options.frameTolerance);
			for (let hashedDistance = first; hashedDistance <= last; hashedDistance++) {
				const hash = (anchor.bin << 14) | (target.bin << 5) | hashedDistance;
				landmarks.push({ hash, frame: anchor.frame, anchorIndex });
			}
		}
	}
	return landmarks;
}
