import { SeededRandom } from "./seeded-random";
import {
	defineGradient,
	drawBackground,
	drawCircle,
	drawRect,
	drawRing,
	fillPath,
	repeatShape,
	strokePath,
} from "./svg-shapes";

export function drawShapes(): string {
	return [
		drawBackground("#f5ead3", "#efdfc0"),
		drawCircle(215, 275, 135, "#d9402a"),
		drawRect(275, 255, 245, 245, "#1d3557"),
		fillPath("M85 540 215 320l130 220Z", "#f6b73c"),
		strokePath("M380 205h140M380 180h140M380 155h140", "#1f1c1b", 5),
	].join("");
}

export function drawTiles(): string {
	const random = new SeededRandom("tiles");
	const backgrounds = ["#f7c9c0", "#c9304f", "#fff0e0"];
	const foregrounds = ["#5a1738", "#f08a5d", "#c9304f"];
	const drawTile = (index: number): string => {
		const [x, y] = [(index % 4) * 150, 150 + Math.floor(index / 4) * 150];
		const transform = `translate(${x} ${y}) rotate(${random.pickItem([0, 90, 180, 270])} 75 75)`;
		return (
			drawRect(x, y, 150, 150, backgrounds[index % 3] ?? "") +
			fillPath("M0 0h150A150 150 0 0 1 0 150Z", foregrounds[index % 3] ?? "", transform)
		);
	};
	return drawRect(0, 0, 600, 150, "#5a1738") + repeatShape(12, drawTile);
}

export function drawSpectrum(): string {
	return (
		drawBackground("#0e0f3a", "#23104d") +
		repeatShape(19, (index) => {
			const height = 20 + Math.sin((index / 18) * Math.PI) * (190 + Math.sin(index * 1.9) * 130);
			return strokePath(
				`M${66 + index * 26} ${350 - height / 2}v${height}`,
				`hsl(${190 + index * 8},95%,66%)`,
				13,
			);
		})
	);
}

export function drawOrbits(): string {
	return [
		drawBackground("#16140f", "#0a0908"),
		defineGradient("gold", ["#ffe6a3", "#c98a2b"]),
		repeatShape(15, (index) =>
			drawRing(370 - index * 3, 390 - index, 62 + index * 13.5, "#e0b75e", 2.2, 1 - index * 0.055),
		),
		drawCircle(370, 390, 46, "url(#gold)"),
		drawCircle(205, 290, 15, "#fff3d1"),
		drawCircle(455, 500, 9, "#e2683c"),
	].join("");
}

export function drawArches(): string {
	const colors = ["#e4572e", "#f3a712", "#f9e0a8", "#29a19c", "#17506b"];
	return [
		drawBackground("#fbf0dc", "#f7e3c4"),
		...colors.map((color, index) => {
			const radius = 240 - index * 46;
			return fillPath(
				`M${300 - radius} 600V400a${radius} ${radius} 0 0 1 ${radius * 2} 0V600Z`,
				color,
			);
		}),
	].join("");
}

export function drawCitrus(): string {
	const drawSlice = (x: number, y: number, scale: number, color: string): string =>
		`<g transform="translate(${x} ${y}) scale(${scale})">${drawCircle(0, 0, 100, color)}${drawCircle(0, 0, 91, "#fffbe8")}${repeatShape(9, (index) => fillPath("M0-9-25-78Q0-90 25-78Z", color, `rotate(${index * 40})`))}</g>`;
	return [
		drawBackground("#1746c9", "#1f6fe0"),
		drawSlice(390, 395, 1.85, "#ffcf24"),
		drawSlice(110, 505, 1.1, "#ff8a2a"),
		drawSlice(135, 270, 0.72, "#9ad23c"),
	].join("");
}

export function drawKeys(): string {
	return [
		drawBackground("#ef6a2c", "#d9431f"),
		drawCircle(450, 240, 105, "#ffc857"),
		'<g transform="rotate(-14 300 450)">',
		repeatShape(11, (index) => drawRect(index * 72 - 90, 330, 68, 400, "#fff6e5")),
		...[1, 2, 4, 5, 6, 8, 9].map((index) => drawRect(index * 72 - 113, 329, 42, 175, "#1c1a24")),
		"</g>",
	].join("");
}

export function drawHalftone(): string {
	return (
		drawBackground("#e9e0ff", "#ffd9ea") +
		repeatShape(17 * 17, (index) => {
			const [x, y] = [(index % 17) * 26 + 132, Math.floor(index / 17) * 26 + 150];
			const radius = Math.min(Math.hypot(x - 270, y - 280) / 21 + 1.5, 13.5);
			const isInside = Math.hypot(x - 340, y - 358) < 212;
			return isInside ? drawCircle(x, y, radius, `hsl(${335 - y / 6},72%,48%)`) : "";
		})
	);
}

export function drawRipples(): string {
	const drawRipple = (x: number, y: number, ringCount: number): string =>
		repeatShape(ringCount, (index) => drawCircle(x, y, 32 + index * 34, "#d9fbff", 0.13));
	return [
		drawBackground("#0b6e99", "#19b3b1"),
		drawRipple(390, 370, 7),
		drawRipple(120, 500, 4),
		drawCircle(390, 370, 22, "#ff6b4a"),
	].join("");
}
