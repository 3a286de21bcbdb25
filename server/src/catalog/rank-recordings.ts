import measureEditDistance from "damerau-levenshtein";
import type { RecordingQueryDto } from "./catalog.dto.js";
import {
	createArtistKey,
	createArtistTitleKey,
	createMatchKey,
	removeAdditionalArtists,
	removeTrackNumber,
	removeVersionSuffix,
} from "./match-keys.js";
import type { RecordingSummary } from "./recording.repository.js";

export interface RankedRecording extends RecordingSummary {
	score: number;
}

/** One edit in five characters: "helo" is "hello", but "live" is not "love". */
const MIN_KEY_SIMILARITY = 0.8;
const MIN_SCORE = 0.4;
const MIN_UNAMBIGUOUS_SCORE = 0.7;
const MIN_UNAMBIGUOUS_MARGIN = 0.05;

const PARTIAL_MATCH_FACTOR = 0.9;
const UNKNOWN_ARTIST_FACTOR = 0.8;
const UNKNOWN_DURATION_FACTOR = 0.85;
const MIN_DURATION_FACTOR = 0.5;
const DURATION_TOLERANCE_SECONDS = 2;
const DURATION_PENALTY_PER_SECOND = 0.02;

/** Scores `recordings` from 0 to 1 and returns the plausible ones, best first. */
export function rankRecordings(
	query: RecordingQueryDto,
	recordings: RecordingSummary[],
): RankedRecording[] {
	return recordings
		.map((recording) => {
			const score =
				scoreNames(query, recording) *
				scoreAlbum(query.album, recording.album) *
				scoreDuration(query.durationMs, recording.durationMs);
			return { ...recording, score: Number(score.toFixed(3)) };
		})
		.filter(({ score }) => score >= MIN_SCORE)
		.sort((left, right) => right.score - left.score || left.id - right.id);
}

export function isAmbiguous(ranking: RankedRecording[]): boolean {
	const [best] = ranking;
	return !!best && (best.score < MIN_UNAMBIGUOUS_SCORE || selectTopScorers(ranking).length > 1);
}

/** Whether recordings of different artists match about equally well. */
export function hasCompetingArtist(ranking: RankedRecording[]): boolean {
	return new Set(selectTopScorers(ranking).map(({ artist }) => createArtistKey(artist))).size > 1;
}

function selectTopScorers(ranking: RankedRecording[]): RankedRecording[] {
	const bestScore = ranking[0]?.score ?? 0;
	return ranking.filter(({ score }) => bestScore - score < MIN_UNAMBIGUOUS_MARGIN);
}

function scoreNames(query: RecordingQueryDto, recording: RecordingSummary): number {
	const titles = [...new Set([query.title, removeTrackNumber(query.title)])];
	const artistScore = query.artist?.trim()
		? scoreArtist(query.artist, recording.artist)
		: UNKNOWN_ARTIST_FACTOR;
	if (artistScore === 0) {
		return 0;
	}
	return Math.max(
		...titles.map((title) => scoreTitle(title, recording.title) * artistScore),
		...titles.map((title) => scoreFileName(title, recording)),
	);
}

/** Scores a title of the form "Artist - Title". */
function scoreFileName(fileName: string, recording: RecordingSummary): number {
	const key = createArtistKey(fileName);
	// Typos are not tolerated: a long artist name would hide a different short title.
	return key === createArtistTitleKey(recording.artist, recording.title) ? 1 : 0;
}

function scoreTitle(left: string, right: string): number {
	const baseScore = compareKeys(
		createMatchKey(removeVersionSuffix(left)),
		createMatchKey(removeVersionSuffix(right)),
	);
	const [leftKey, rightKey] = [createMatchKey(left), createMatchKey(right)];
	if (leftKey === rightKey) {
		return 1;
	}
	// The base titles must match too, since a long common suffix would hide their difference.
	return baseScore * Math.max(compareKeys(leftKey, rightKey), PARTIAL_MATCH_FACTOR);
}

function scoreArtist(left: string, right: string): number {
	const primaryScore = compareKeys(
		createArtistKey(removeAdditionalArtists(left)),
		createArtistKey(removeAdditionalArtists(right)),
	);
	const fullScore = compareKeys(createArtistKey(left), createArtistKey(right));
	return Math.max(fullScore, primaryScore * PARTIAL_MATCH_FACTOR);
}

function scoreAlbum(queryAlbum: string | undefined, album: string | null): number {
	if (!queryAlbum?.trim()) {
		return 1;
	}
	const similarity = compareKeys(createMatchKey(queryAlbum), createMatchKey(album ?? ""));
	return Math.max(similarity, PARTIAL_MATCH_FACTOR);
}

function scoreDuration(queryDurationMs: number | undefined, durationMs: number): number {
	if (!queryDurationMs) {
		return UNKNOWN_DURATION_FACTOR;
	}
	const differenceSeconds = Math.abs(queryDurationMs - durationMs) / 1000;
	const excessSeconds = Math.max(0, differenceSeconds - DURATION_TOLERANCE_SECONDS);
	return Math.max(MIN_DURATION_FACTOR, 1 - excessSeconds * DURATION_PENALTY_PER_SECOND);
}

/** Returns 1 for equal keys, slightly less for keys that differ by typos, and otherwise 0. */
function compareKeys(left: string, right: string): number {
	if (left === right) {
		return 1;
	}
	const lengthRatio = Math.min(left.length, right.length) / Math.max(left.length, right.length);
	// "Part 2" and "Part III" are not typos of "Part 1" and "Part II".
	if (lengthRatio < MIN_KEY_SIMILARITY || extractNumerals(left) !== extractNumerals(right)) {
		return 0;
	}
	const { similarity } = measureEditDistance(left, right);
	return similarity >= MIN_KEY_SIMILARITY ? (1 + similarity) / 2 : 0;
}

function extractNumerals(key: string): string | undefined {
	return key.match(/\d+|(?<= )[ivx]+$/g)?.join();
}
