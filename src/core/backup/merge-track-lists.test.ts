import fc from "fast-check";
import type { LibraryTrack } from "./match-tracks";
import { mergeTrackLists } from "./merge-track-lists";

const SEED = 7;
const trackId = fc.integer({ min: 1, max: 6 });
const trackList = fc.array(
	trackId.map((id): LibraryTrack => ({ trackId: id, songKey: `song ${id}` })),
);

test("merging keeps the existing items in order, and merging again adds nothing", () => {
	fc.assert(
		fc.property(trackList, trackList, (restored, existing) => {
			const merged = mergeTrackLists(restored, existing);

			expect(merged.filter((track) => existing.includes(track))).toEqual(existing);
			expect(mergeTrackLists(restored, merged)).toEqual(merged);
		}),
		{ seed: SEED },
	);
});

test("a list that lacks any set of tracks is completed in the original order", () => {
	fc.assert(
		fc.property(trackList, fc.array(trackId), (restored, absentIds) => {
			const existing = restored.filter((track) => !absentIds.includes(track.trackId));

			expect(mergeTrackLists(restored, existing)).toEqual(restored);
		}),
		{ seed: SEED },
	);
});

test("two songs with equal names are told apart by their ids", () => {
	const [first, second] = [1, 2].map((id) => ({ trackId: id, songKey: "interlude" }));

	expect(mergeTrackLists([first, second] as LibraryTrack[], [second] as LibraryTrack[])).toEqual([
		first,
		second,
	]);
});
