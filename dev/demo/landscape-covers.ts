import { SeededRandom } from "./seeded-random";
import {
	defineGradient,
	drawBackground,
	drawCircle,
	drawRect,
	fillBelowCurve,
	fillPath,
	repeatShape,
	strokePath,
	traceCurve,
} from "./svg-shapes";

function drawStars(seed: string, maxY: number): string {
	const random = new SeededRandom(seed);
	return repeatShape(60, () =>
		drawCircle(
			random.getNumber(0, 600),
			random.getNumber(0, maxY),
			random.getNumber(0.6, 1.8),
			"#fff",
			random.getNumber(0.25, 0.8),
		),
	);
}

export function drawSunset(): string {
	return [
		drawBackground("#1d1238", "#4a1d55", "#a02f62"),
		defineGradient("sun", ["#ffd166", "#ff8a4c", "#ff5d6c"]),
		`<mask id="bands">${drawRect(0, 0, 600, 600, "#fff")}`,
		repeatShape(5, (index) => drawRect(0, 322 + index * 25, 600, 4 + index * 2.5, "#000")),
		`</mask><g mask="url(#bands)">${drawCircle(300, 310, 162, "url(#sun)")}</g>`,
		defineGradient("sea", ["#c2385f", "#5c1a4c"]),
		drawRect(0, 448, 600, 152, "url(#sea)"),
		repeatShape(6, (index) =>
			strokePath(
				`M${190 + index * 19} ${468 + index * 21}h${220 - index * 38}`,
				"#ffb36b",
				6,
				0.9 - index * 0.13,
			),
		),
	].join("");
}

export function drawMountains(): string {
	return [
		drawBackground("#a9cdee", "#e9f1f7", "#fbe3d2"),
		drawCircle(455, 175, 58, "#fff"),
		fillPath("M0 400 90 310l80 70 240-110 90 80 100-50v300H0Z", "#9db9d6"),
		fillPath("M0 480 225 190l130 170 70-70 175 180v130H0Z", "#4f739c"),
		fillPath("m225 190 130 170 130 240H300l-50-220Z", "#3c5c85"),
		fillPath("m225 190 66 86-42-14-20 34-26-36-42 13Z", "#fff"),
		fillPath("M0 540 130 440l150 90 170-120 150 110v80H0Z", "#1f3550"),
	].join("");
}

export function drawWaves(): string {
	return (
		drawBackground("#0d4650", "#06242e") +
		repeatShape(14, (index) =>
			strokePath(
				traceCurve((x) => 185 + index * 32 + Math.sin(x / 72 + index * 0.32) * (38 - index * 2)),
				"#7fe8d4",
				8 - index * 0.3,
				1 - index * 0.062,
			),
		)
	);
}

export function drawFern(): string {
	const drawFan = (leafCount: number, scale: number, fill: string): string =>
		repeatShape(leafCount, (index) =>
			fillPath(
				"M0 0C-52-120-44-270 0-370 44-270 52-120 0 0Z",
				fill,
				`translate(300 545) rotate(${(index - (leafCount - 1) / 2) * 21}) scale(${scale})`,
			),
		);
	return [
		drawBackground("#10261a", "#1c3d26"),
		defineGradient("leaf", ["#c4e07e", "#4f8f45"]),
		drawFan(10, 1.08, "#2c5c36"),
		drawFan(9, 0.88, "url(#leaf)"),
		drawFan(8, 0.45, "#e6f2b5"),
		drawCircle(300, 545, 26, "#f2a541"),
	].join("");
}

export function drawDunes(): string {
	const colors = ["#f2a65a", "#e07a3f", "#bf5232", "#8c3430", "#54202b"];
	return [
		drawBackground("#fde9c9", "#f9c784", "#f9c784"),
		drawCircle(410, 250, 88, "#fff8ea"),
		...colors.map((color, index) =>
			fillBelowCurve((x) => 315 + index * 58 + Math.sin(x / 115 + index * 2.2) * 38, color),
		),
	].join("");
}

export function drawAurora(): string {
	return [
		drawBackground("#060b26", "#0e2a47", "#14505c"),
		drawStars("aurora", 420),
		defineGradient("light", ["#8a5cff00", "#5f8cff66", "#4dffb8"]),
		repeatShape(100, (index) => {
			const height = 170 + Math.sin(index / 3.1) * 22;
			return drawRect(
				index * 6,
				370 - index + Math.sin(index / 11) * 52 - height,
				4.5,
				height,
				"url(#light)",
			);
		}),
		fillBelowCurve((x) => 520 + Math.sin(x / 90) * 12, "#040a18"),
		repeatShape(13, (index) =>
			fillPath(
				"M0-95 26 0h-52Z",
				"#040a18",
				`translate(${index * 49 + 6} 540) scale(${0.7 + ((index * 7) % 5) * 0.14})`,
			),
		),
	].join("");
}

export function drawSkyline(): string {
	const random = new SeededRandom("skyline");
	const drawBuilding = (index: number): string => {
		const top = random.getNumber(290, 440);
		const windows = repeatShape(30, (cell) =>
			random.getNumber() < 0.4
				? drawRect(
						index * 75 + 12 + (cell % 3) * 19,
						top + 18 + Math.floor(cell / 3) * 28,
						10,
						14,
						"#ffd98a",
					)
				: "",
		);
		return drawRect(index * 75, top, 72, 320, "#1a1440") + windows;
	};
	return [
		drawBackground("#2b2a77", "#b1549b", "#ffa36c"),
		drawCircle(440, 215, 62, "#fff1d6"),
		repeatShape(11, (index) =>
			drawRect(index * 56 - 10, random.getNumber(260, 380), 56, 400, "#5b3482"),
		),
		repeatShape(8, drawBuilding),
	].join("");
}

export function drawSailboat(): string {
	const colors = ["#4aa8d8", "#2380bd", "#145a9c", "#0c3a73"];
	return [
		drawBackground("#fff4dc", "#ffe1c2"),
		drawCircle(190, 300, 105, "#ff6b4a"),
		fillPath("M380 150v235H250Z", "#fff"),
		fillPath("M392 200v185h92Z", "#12355f"),
		fillPath("M255 397h235l-40 50H292Z", "#c8372d"),
		...colors.map((color, index) =>
			fillBelowCurve(
				(x) => 440 + index * 44 - Math.abs(Math.sin(x / 30 + index * 1.6)) * 17,
				color,
			),
		),
	].join("");
}

export function drawLanterns(): string {
	const drawLantern = (x: number, y: number, radius: number): string =>
		strokePath(`M${x} ${y}v${radius * 1.6}`, "#f6b35c", 2, 0.7) +
		drawCircle(x, y, radius * 1.4, "#ff8b3d", 0.14) +
		drawRect(x - radius * 0.3, y - radius * 1.08, radius * 0.6, radius * 2.16, "#2a0710") +
		drawCircle(x, y, radius, "url(#paper)") +
		repeatShape(
			2,
			(index) =>
				`<ellipse cx="${x}" cy="${y}" rx="${radius * (0.3 + index * 0.4)}" ry="${radius}" fill="none" stroke="#b8321f" stroke-width="2" opacity=".5"/>`,
		);
	return [
		drawBackground("#4a0d1c", "#8f1d25"),
		defineGradient("paper", ["#ffe39a", "#ff7a3c"]),
		drawLantern(535, 190, 42),
		drawLantern(420, 400, 108),
		drawLantern(95, 460, 48),
		drawLantern(215, 280, 68),
	].join("");
}
