import type { Posting } from "../catalog/fingerprint/fingerprint-encoding.js";
import type { Landmark } from "../catalog/fingerprint/landmarks.js";

export interface Candidate {
	recordingId: number;
	/** Frames of the recording at which the excerpt may start. Repetitive music has several. */
	frameOffsets: number[];
}

interface Vote {
	frameOffset: number;
	anchorIndex: number;
}

interface Alignment {
	frameOffset: number;
	anchorCount: number;
}

const MAX_CANDIDATE_COUNT = 8;
const MAX_OFFSETS_PER_CANDIDATE = 3;
const MIN_ANCHOR_COUNT = 3;
const OFFSET_WINDOW_FRAMES = 3;

/** Returns the recordings in which the most anchors of `landmarks` agree on one time offset. */
export function findCandidates(landmarks: Landmark[], postings: Iterable<Posting>): Candidate[] {
	return [...collectVotes(landmarks, postings)]
		.map(([recordingId, votes]) => {
			const alignments = findAlignments(votes);
			return { recordingId, alignments, anchorCount: alignments[0]?.anchorCount ?? 0 };
		})
		.filter(({ anchorCount }) => anchorCount > 0)
		.sort((left, right) => right.anchorCount - left.anchorCount)
		.slice(0, MAX_CANDIDATE_COUNT)
		.map(({ recordingId, alignments }) => ({
			recordingId,
			frameOffsets: alignments.map(({ frameOffset }) => frameOffset),
		}));
}

function collectVotes(landmarks: Landmark[], postings: Iterable<Posting>): Map<number, Vote[]> {
	const landmarksByHash = new Map<number, Landmark[]>();
	for (const landmark of landmarks) {
		appendToGroup(landmarksByHash, landmark.hash, landmark);
	}
	const votesByRecordingId = new Map<number, Vote[]>();
	for (const posting of postings) {
		for (const { frame, anchorIndex } of landmarksByHash.get(posting.hash) ?? []) {
			const vote = { frameOffset: posting.frame - frame, anchorIndex };
			appendToGroup(votesByRecordingId, posting.recordingId, vote);
		}
	}
	return votesByRecordingId;
}

/** Returns the best alignments that do not overlap, best first. */
function findAlignments(votes: Vote[]): Alignment[] {
	votes.sort((left, right) => left.frameOffset - right.frameOffset);
	const alignments: Alignment[] = [];
	let startIndex = 0;
	for (const [index, { frameOffset }] of votes.entries()) {
		while ((votes[startIndex]?.frameOffset ?? Infinity) <= frameOffset - OFFSET_WINDOW_FRAMES) {
			startIndex++;
		}
		const isLastOfOffset = votes[index + 1]?.frameOffset !== frameOffset;
		if (isLastOfOffset && index + 1 - startIndex >= MIN_ANCHOR_COUNT) {
			const window = votes.slice(startIndex, index + 1);
			alignments.push({
				frameOffset: window[Math.floor(window.length / 2)]?.frameOffset ?? frameOffset,
				anchorCount: new Set(window.map(({ anchorIndex }) => anchorIndex)).size,
			});
		}
	}
	const selected: Alignment[] = [];
	for (const alignment of alignments.sort((left, right) => right.anchorCount - left.anchorCount)) {
		if (alignment.anchorCount < MIN_ANCHOR_COUNT || selected.length === MAX_OFFSETS_PER_CANDIDATE) {
			break;
		}
		const isDistinct = selected.every(
			({ frameOffset }) => Math.abs(frameOffset - alignment.frameOffset) >= OFFSET_WINDOW_FRAMES,
		);
		if (isDistinct) {
			selected.push(alignment);
		}
	}
	return selected;
}

function appendToGroup<T>(groups: Map<number, T[]>, key: number, value: T): void {
	const group = groups.get(key);
	if (group) {
		group.push(value);
	} else {
		groups.set(key, [value]);
	}
}
