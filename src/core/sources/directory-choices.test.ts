import { getInclusionState, setInclusion } from "./directory-choices";

const drive = { id: "root", name: "Drive", path: "" };
const music = { id: "1", name: "Music", path: "Music" };
const talk = { id: "2", name: "Talk", path: "Music/Talk" };
const videos = { id: "3", name: "Music Videos", path: "Music Videos" };

test("a directory without a choice is excluded", () => {
	expect(getInclusionState([], [drive, music])).toBe(false);
});

test("a descendant inherits its ancestor's choice", () => {
	expect(getInclusionState(setInclusion([], [drive], true), [drive, music, talk])).toBe(true);
});

test("an ancestor of an excluded directory is mixed", () => {
	const choices = setInclusion(setInclusion([], [drive], true), [drive, music, talk], false);
	expect(getInclusionState(choices, [drive])).toBe("mixed");
});

test("a sibling whose name has the same prefix is not a descendant", () => {
	expect(getInclusionState(setInclusion([], [drive, videos], true), [drive, music])).toBe(false);
});

test("a choice replaces the choices of its descendants", () => {
	const choices = setInclusion(setInclusion([], [drive, music, talk], true), [drive, music], true);
	expect(choices).toEqual([{ ...music, isIncluded: true }]);
});

test("undoing an exception leaves no choice behind", () => {
	const choices = setInclusion(setInclusion([], [drive, music], true), [drive, music], false);
	expect(choices).toEqual([]);
});

test("an excluded top directory keeps its choice", () => {
	expect(setInclusion([], [music], false)).toEqual([{ ...music, isIncluded: false }]);
});
