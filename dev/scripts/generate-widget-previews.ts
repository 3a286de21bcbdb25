import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import sharp, { type OverlayOptions } from "sharp";
import { createIconSvg, type WidgetIconName } from "~/native/remote/widget-icons";
import { WIDGET_SIZES, type WidgetSize } from "~/native/remote/widget-names";
import { themes } from "~/theme/themes";

const OUTPUT_DIRECTORY = join(__dirname, "../../assets/widgets");
const SCALE = 2;
const { colors } = themes.light;

/** The lengths are in dp. A button's coordinates are its center. */
interface Preview {
	width: number;
	height: number;
	cover: { left: number; top: number; size: number };
	/** Without `left` the text is centered. */
	titles: { left?: number; top: number };
	buttons: { centerY: number; centerXs: Partial<Record<WidgetIconName, number>> };
}

const PREVIEWS: Record<WidgetSize, Preview> = {
	small: {
		width: 160,
		height: 160,
		cover: { left: 12, top: 14, size: 80 },
		titles: { left: 12, top: 111 },
		buttons: { centerY: 70, centerXs: { play: 124 } },
	},
	medium: {
		width: 340,
		height: 80,
		cover: { left: 12, top: 12, size: 56 },
		titles: { left: 80, top: 25 },
		buttons: { centerY: 40, centerXs: { previous: 214, play: 260, next: 306 } },
	},
	large: {
		width: 340,
		height: 320,
		cover: { left: 82, top: 18, size: 176 },
		titles: { top: 209 },
		buttons: { centerY: 278, centerXs: { previous: 100, play: 170, next: 240 } },
	},
};

function drawCover({ left, top, size }: Preview["cover"]): string {
	return `<g transform="translate(${left} ${top}) scale(${size / 100})">
		<clipPath id="corners"><rect width="100" height="100" rx="${1200 / size}"/></clipPath>
		<linearGradient id="sky" x2="0" y2="1">
			<stop stop-color="#b93a5e"/><stop offset="0.7" stop-color="#f59a4e"/>
		</linearGradient>
		<g clip-path="url(#corners)">
			<rect width="100" height="100" fill="url(#sky)"/>
			<circle cx="62" cy="52" r="17" fill="#ffe3b0"/>
			<path d="M0 66q25-12 50 0t50 0v34H0z" fill="#0a7368"/>
			<path d="M0 82q25 10 50 0t50 0v18H0z" fill="#064e4a"/>
		</g>
	</g>`;
}

function drawButtons({ centerY, centerXs }: Preview["buttons"]): string {
	const buttons = Object.entries(centerXs).map(([name, centerX]) => {
		const isFilled = name === "play";
		const icon = createIconSvg(name as WidgetIconName, isFilled ? colors.surface : colors.text);
		return `<g transform="translate(${centerX} ${centerY})">
			<circle r="24" fill="${isFilled ? colors.text : "none"}"/>
			${icon.replace("<svg", '<svg x="-12" y="-12" width="24" height="24"')}
		</g>`;
	});
	return buttons.join("");
}

async function renderTitles({ width, titles }: Preview): Promise<OverlayOptions[]> {
	const lines = [
		{ text: "Evening Tide", face: "500Medium", font: "Rubik Medium 14", color: colors.text },
		{ text: "Low Harbor", face: "400Regular", font: "Rubik 13", color: colors.secondaryText },
	];
	const overlays: OverlayOptions[] = [];
	for (const [index, { text, face, font, color }] of lines.entries()) {
		const fontfile = require.resolve(`@expo-google-fonts/rubik/${face}/Rubik_${face}.ttf`);
		const markup = `<span foreground="${color}">${text}</span>`;
		const { data, info } = await sharp({
			text: { text: markup, font, fontfile, dpi: 72 * SCALE, rgba: true },
		})
			.png()
			.toBuffer({ resolveWithObject: true });
		const left = titles.left ? titles.left * SCALE : Math.round((width * SCALE - info.width) / 2);
		overlays.push({ input: data, left, top: (titles.top + index * 19) * SCALE });
	}
	return overlays;
}

/** Draws the images of Android's widget picker. */
async function generateWidgetPreviews(): Promise<void> {
	await mkdir(OUTPUT_DIRECTORY, { recursive: true });
	for (const size of WIDGET_SIZES) {
		const preview = PREVIEWS[size];
		const { width, height } = preview;
		const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * SCALE}" height="${height * SCALE}" viewBox="0 0 ${width} ${height}">
			<rect width="${width}" height="${height}" rx="24" fill="${colors.surface}"/>
			${drawCover(preview.cover)}${drawButtons(preview.buttons)}
		</svg>`;
		await sharp(Buffer.from(svg))
			.composite(await renderTitles(preview))
			.toFile(join(OUTPUT_DIRECTORY, `${size}.png`));
	}
}

void generateWidgetPreviews();
