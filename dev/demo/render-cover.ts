import sharp, { type OverlayOptions } from "sharp";
import type { DemoAlbum } from "./demo-album";

const FONT_FILE = require.resolve("@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf");
const MARGIN = 40;

/** Renders the album's artwork with its title and artist as a JPEG. */
export async function renderCover(album: DemoAlbum): Promise<Uint8Array> {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">${album.drawCover()}</svg>`;
	const createLabel = (
		text: string,
		size: number,
		spacing: number,
		top: number,
	): OverlayOptions => {
		const markup = `<span foreground="${album.labelColor}" letter_spacing="${spacing * 1024}">${text.replaceAll("&", "&amp;")}</span>`;
		const font = `Rubik Medium ${size}`;
		return {
			input: { text: { text: markup, font, fontfile: FONT_FILE, rgba: true } },
			left: MARGIN,
			top,
		};
	};
	return sharp(Buffer.from(svg))
		.composite([
			createLabel(album.artist.toUpperCase(), 17, 4, MARGIN),
			createLabel(album.title, 42, 0, MARGIN + 30),
		])
		.jpeg({ quality: 80, mozjpeg: true })
		.toBuffer();
}
