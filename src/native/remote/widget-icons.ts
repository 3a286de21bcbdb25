/** Filled shapes in a 24 by 24 box. A stroke of the same color rounds their corners. */
const ICON_PATHS = {
	play: "M8.5 5.5v13L19 12z",
	pause: "M7 5.5h2.5v13H7zM14.5 5.5H17v13h-2.5z",
	previous: "M19 6v12l-9.5-6zM5.5 6v12",
	next: "M5 6v12l9.5-6zM18.5 6v12",
	note: "M10 6v11M19 4v11M10 6v2l9-2V4zM10 17a2.5 2.5 0 1 1-5 0a2.5 2.5 0 1 1 5 0M19 15a2.5 2.5 0 1 1-5 0a2.5 2.5 0 1 1 5 0",
};

export type WidgetIconName = keyof typeof ICON_PATHS;

/** Widgets are drawn outside React, where the app's icon components cannot render. */
export function createIconSvg(name: WidgetIconName, color: string): string {
	const outline = `stroke="${color}" stroke-width="2" stroke-linejoin="round" stroke-linecap="round"`;
	const path = `<path d="${ICON_PATHS[name]}" fill="${color}" ${outline}/>`;
	return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${path}</svg>`;
}
