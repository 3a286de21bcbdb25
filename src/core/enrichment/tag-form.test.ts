import { tagFormSchema } from "./tag-form";

const VALUES = {
	title: "Faro",
	artist: " ",
	album: "",
	albumArtist: "",
	genre: "",
	year: " 2019 ",
	trackNumber: "",
	customCoverRef: null,
	isCoverForAlbum: false,
	onlineLyricsText: null,
};

test("blank fields become null and numbers are parsed", () => {
	expect(tagFormSchema.parse(VALUES)).toMatchObject({
		artist: null,
		year: 2019,
		trackNumber: null,
	});
});

test.each([
	["title", "  "],
	["year", "999"],
	["year", "2101"],
	["year", "2e3"],
	["trackNumber", "0"],
	["trackNumber", "1000"],
	["trackNumber", "1.5"],
	["genre", "x".repeat(501)],
])("%s rejects the invalid value of case %#", (name, text) => {
	const { error } = tagFormSchema.safeParse({ ...VALUES, [name]: text });
	expect(error?.issues.map((issue) => issue.path)).toEqual([[name]]);
});
