import * as abstract from "./abstract-covers";
import type { DemoAlbum } from "./demo-album";
import * as lyrics from "./demo-lyrics";
import * as landscape from "./landscape-covers";

export const PHONE_ALBUMS: DemoAlbum[] = [
	{
		parentDirectory: "phone/Music",
		title: "Costa Lenta",
		artist: "Inés Valcárcel",
		genre: "Latin",
		year: 2022,
		drawCover: landscape.drawSunset,
		labelColor: "#ffe3c7",
		catalogTrackCount: 2,
		hasEmbeddedCover: true,
		tracks: [
			{ title: "Café del Mar", durationSeconds: 45, embeddedLyrics: lyrics.CAFE_LYRICS },
			{ title: "Siesta en Cádiz", lyricsFile: lyrics.SIESTA_LYRICS },
			{ title: "Postcard from Almería", embeddedLyrics: lyrics.POSTCARD_LYRICS },
			{ title: "Última Ola" },
		],
	},
	{
		parentDirectory: "phone/Music",
		title: "High Country",
		artist: "Nordlys Trio",
		genre: "Jazz",
		year: 2019,
		drawCover: landscape.drawMountains,
		labelColor: "#1f3550",
		tracks: [
			{ title: "Above the Treeline", durationSeconds: 36 },
			{ title: "Snøfall", format: "ogg" },
			{ title: "Cairn", format: "opus" },
		],
	},
	{
		parentDirectory: "phone/Music",
		title: "Formes",
		artist: "Atelier Neuf",
		genre: "Indie Pop",
		year: 2020,
		drawCover: abstract.drawShapes,
		labelColor: "#1f1c1b",
		isIncomplete: true,
		catalogTrackCount: 3,
		tracks: [
			{ title: "Blue Square, Red Circle", embeddedLyrics: lyrics.SQUARE_LYRICS },
			{ title: "Triangle Jaune", embeddedLyrics: lyrics.TRIANGLE_LYRICS },
			{ title: "Ligne Claire" },
		],
	},
	{
		parentDirectory: "phone/Music",
		title: "Night Orbit",
		artist: "Halden Quartet",
		genre: "Classical",
		year: 2017,
		drawCover: abstract.drawOrbits,
		labelColor: "#f3d68c",
		tracks: [
			{ title: "Perigee", discNumber: 1 },
			{
				title:
					"Variations on a Theme Overheard Through the Wall of a Small Hotel on the Night of the Eclipse (Live in Tromsø)",
				discNumber: 1,
			},
			{ title: "Apogee", format: "opus", discNumber: 2 },
			{ title: "Re-entry", format: "opus", discNumber: 2 },
		],
	},
	{
		parentDirectory: "phone/Music",
		title: "Late Trains",
		artist: "Various Artists",
		genre: "Electronic",
		year: 2023,
		drawCover: landscape.drawSkyline,
		labelColor: "#ffffff",
		hasEmbeddedCover: true,
		tracks: [
			{ title: "Platform Nine", artist: "Kairo Static" },
			{ title: "Dernier Métro", format: "m4a", artist: "Odile Brun" },
			{ title: "Window Seat", format: "opus", artist: "Zoë Lindqvist" },
		],
	},
	{
		parentDirectory: "phone/Download",
		title: "Lemon Season",
		artist: "The Verandas",
		genre: "Indie Pop",
		year: 2024,
		drawCover: abstract.drawCitrus,
		labelColor: "#ffffff",
		tracks: [{ title: "Zest" }, { title: "Shade and Ice", format: "ogg" }],
	},
];
