import { describe, expect, it } from "@jest/globals";
import { colord } from "colord";
import fc from "fast-check";
import {
	getCoverGradient,
	getFallbackGradient,
	getScreenTint,
	pickAccentColor,
} from "./cover-colors";
import { themes } from "./themes";

const channel = fc.integer({ min: 0, max: 255 });
const anyColor = fc.oneof(
	fc.constantFrom("#ffffff", "#000000", "#ffff00", "#0000ff"),
	fc.record({ r: channel, g: channel, b: channel }).map((rgb) => colord(rgb).toHex()),
);
const parameters = { seed: 7, numRuns: 300 };

function getLowestContrast(backgrounds: readonly string[], textColors: string[]): number {
	return Math.min(
		...backgrounds.flatMap((background) =>
			textColors.map((text) => colord(background).contrast(text)),
		),
	);
}

describe.each(["light", "dark"] as const)("the %s theme", (themeName) => {
	const theme = themes[themeName];
	const { text, secondaryText, accent, error, background, surface } = theme.colors;
	const textColors = [text, secondaryText, accent, error];

	it("keeps a contrast of 4.5 on its background and surface", () => {
		expect(getLowestContrast([background, surface], textColors)).toBeGreaterThanOrEqual(4.5);
	});

	it("keeps a contrast of 4.5 on the tint of any cover", () => {
		fc.assert(
			fc.property(anyColor, (color) => {
				expect(getLowestContrast([getScreenTint(color, theme)], textColors)).toBeGreaterThanOrEqual(
					4.5,
				);
			}),
			parameters,
		);
	});
});

it("keeps a contrast of 4.5 on the gradient of any cover", () => {
	const { onCover, onCoverSecondary } = themes.light.colors;
	fc.assert(
		fc.property(fc.array(anyColor, { maxLength: 4 }), (colors) => {
			expect(
				getLowestContrast(getCoverGradient(colors), [onCover, onCoverSecondary]),
			).toBeGreaterThanOrEqual(4.5);
		}),
		parameters,
	);
});

it("prefers a color with a hue to a more dominant white", () => {
	expect(pickAccentColor(["#fafafa", "#c0392b"])).toBe("#c0392b");
});

it("derives different fallback gradients from different keys", () => {
	expect(getFallbackGradient("estuaries")).not.toEqual(getFallbackGradient("formes"));
});
