import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import { type Theme, themes } from "./themes";

extend([a11yPlugin]);

/** WCAG asks for 4.5. The margin covers the rounding between a gradient's stops. */
const MINIMUM_CONTRAST = 4.6;
const LIGHTNESS_STEP = 0.01;
const MAXIMUM_TINT_SATURATION = { light: 80, dark: 50 };

export type Gradient = readonly [string, string];

/** Darkens or lightens `color`, keeping its hue, until all of `textColors` are legible on it. */
function clampContrast(color: string, textColors: string[], shouldDarken: boolean): string {
	let result = colord(color).alpha(1);
	while (textColors.some((textColor) => result.contrast(textColor) < MINIMUM_CONTRAST)) {
		result = shouldDarken ? result.darken(LIGHTNESS_STEP) : result.lighten(LIGHTNESS_STEP);
	}
	return result.toHex();
}

/** Returns the color at the top of a screen. Every text color of `theme` is legible on it. */
export function getScreenTint(coverColor: string, theme: Theme): string {
	const { text, secondaryText, accent, error } = theme.colors;
	const { h, s } = colord(coverColor).toHsl();
	const vividColor = colord({
		h,
		s: Math.min(s, MAXIMUM_TINT_SATURATION[theme.isDark ? "dark" : "light"]),
		l: 50,
	}).toHex();
	return clampContrast(vividColor, [text, secondaryText, accent, error], theme.isDark);
}

/** Returns top and bottom colors on which `onCover` and `onCoverSecondary` are legible. */
export function getCoverGradient(coverColors: readonly string[]): Gradient {
	const { onCoverSecondary, secondaryText, coverBackground } = themes.dark.colors;
	const topColor = pickAccentColor(coverColors) ?? coverBackground;
	const bottomColor = coverColors.find((color) => color !== topColor) ?? topColor;
	return [
		clampContrast(topColor, [onCoverSecondary], true),
		clampContrast(colord(bottomColor).darken(0.08).toHex(), [secondaryText], true),
	];
}

/** Returns the most dominant color that has a visible hue, else the most dominant one. */
export function pickAccentColor(coverColors: readonly string[]): string | undefined {
	const hasVisibleHue = (color: string): boolean => {
		const { s, v } = colord(color).toHsv();
		return s >= 25 && v >= 20;
	};
	return coverColors.find(hasVisibleHue) ?? coverColors[0];
}

/** Returns the same gradient for the same `key`. `onCover` is legible on it. */
export function getFallbackGradient(key: string): Gradient {
	let hue = 0;
	for (let index = 0; index < key.length; index++) {
		hue = (hue * 31 + key.charCodeAt(index) * 47) % 360;
	}
	const createColor = (h: number, l: number): string =>
		clampContrast(colord({ h, s: 62, l }).toHex(), [themes.dark.colors.onCover], true);
	return [createColor(hue, 52), createColor((hue + 40) % 360, 28)];
}
