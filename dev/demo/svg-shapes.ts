/** SVG fragments for a cover's 600 by 600 canvas. */

export function repeatShape(count: number, draw: (index: number) => string): string {
	return Array.from({ length: count }, (_, index) => draw(index)).join("");
}

export function drawRect(
	x: number,
	y: number,
	width: number,
	height: number,
	fill: string,
): string {
	return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

export function drawCircle(
	x: number,
	y: number,
	radius: number,
	fill: string,
	opacity = 1,
): string {
	return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawRing(
	x: number,
	y: number,
	radius: number,
	color: string,
	width: number,
	opacity = 1,
): string {
	return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}" opacity="${opacity}"/>`;
}

export function fillPath(path: string, fill: string, transform = ""): string {
	return `<path d="${path}" fill="${fill}" transform="${transform}"/>`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1): string {
	return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;
}

/** Defines a vertical gradient, which a shape uses as the fill `url(#id)`. */
export function defineGradient(id: string, colors: string[]): string {
	const stops = colors.map(
		(color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
	);
	return `<linearGradient id="${id}" x2="0" y2="1">${stops.join("")}</linearGradient>`;
}

export function drawBackground(...colors: [string, string, ...string[]]): string {
	return defineGradient("background", colors) + drawRect(0, 0, 600, 600, "url(#background)");
}

/** Returns path data for the graph of `getY` across the canvas. */
export function traceCurve(getY: (x: number) => number): string {
	return `M${repeatShape(105, (step) => `${step * 6 - 12} ${getY(step * 6 - 12).toFixed(1)} `)}`;
}

export function fillBelowCurve(getY: (x: number) => number, fill: string): string {
	return fillPath(`${traceCurve(getY)}V612H-12Z`, fill);
}
