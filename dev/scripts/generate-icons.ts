import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";

const OUTPUT_DIRECTORY = join(__dirname, "../../assets");
const SIZE = 1024;
const LIGHT_ACCENT = "#0a7368";
const DARK_ACCENT = "#5fd6c4";
/** Keeps the mark inside the circle that every Android launcher mask shows. */
const ANDROID_SCALE = 0.68;

const BACKGROUND = `
	<linearGradient id="water" x2="0.6" y2="1">
		<stop stop-color="#12998a"/><stop offset="1" stop-color="#064e4a"/>
	</linearGradient>
	<rect width="${SIZE}" height="${SIZE}" fill="url(#water)"/>`;

/** A note whose flag is a wave, with two more waves flowing beneath it. */
function drawMark(noteColor: string, waveColor: string, scale: number): string {
	const drawWave = (start: string, color: string): string =>
		`<path d="${start}c48-46 96-46 144 0s96 46 144 0" stroke="${color}"/>`;
	return `
		<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
			<g fill="none" stroke-width="64" stroke-linecap="round" stroke-linejoin="round">
				${drawWave("M474 410", waveColor)}
				${drawWave("M474 540", waveColor)}
				${drawWave("M474 690V280", noteColor)}
			</g>
			<ellipse cx="367" cy="700" rx="142" ry="112" transform="rotate(-20 367 700)" fill="${noteColor}"/>
		</g>`;
}

async function generateIcons(): Promise<void> {
	const images = {
		icon: BACKGROUND + drawMark("#fff", DARK_ACCENT, 1),
		"adaptive-icon": drawMark("#fff", DARK_ACCENT, ANDROID_SCALE),
		"monochrome-icon": drawMark("#fff", "#fff", ANDROID_SCALE),
		"splash-light": drawMark(LIGHT_ACCENT, "#2fb5a3", 1),
		"splash-dark": drawMark("#fff", DARK_ACCENT, 1),
	};
	await mkdir(OUTPUT_DIRECTORY, { recursive: true });
	for (const [name, content] of Object.entries(images)) {
		const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${content}</svg>`;
		const image = sharp(Buffer.from(svg));
		// The App Store refuses an icon with an alpha channel.
		await (name === "icon" ? image.removeAlpha() : image).toFile(
			join(OUTPUT_DIRECTORY, `${name}.png`),
		);
	}
}

void generateIcons();
