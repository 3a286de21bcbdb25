const fonts = {
	regular: "Rubik_400Regular",
	medium: "Rubik_500Medium",
	semibold: "Rubik_600SemiBold",
} as const;

const typography = {
	screenTitle: { fontFamily: fonts.semibold, fontSize: 32, lineHeight: 40 },
	resourceTitle: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30 },
	section: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 24 },
	rowTitle: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
	body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
	label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
	callout: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
	secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
	caption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} as const;

/** Colors for content on a cover's gradient, which is dark in both themes. */
const coverColors = {
	onCover: "#ffffff",
	onCoverSecondary: "#e0dcda",
	onCoverTonal: "rgba(255, 255, 255, 0.16)",
	coverBackground: "#1b1918",
};

const lightColors = {
	...coverColors,
	background: "#f5f3f1",
	surface: "#ffffff",
	text: "#1f1c1b",
	secondaryText: "#625d5a",
	/** Content on a `text`, `accent` or `error` fill. */
	onFilled: "#ffffff",
	accent: "#0a7368",
	/** The accent on a `text` fill. */
	inverseAccent: "#5fd6c4",
	error: "#b3261e",
	errorSurface: "#fbe3e0",
	warning: "#8a4500",
	warningSurface: "#fde3c3",
	tonal: "rgba(31, 28, 27, 0.07)",
	divider: "rgba(31, 28, 27, 0.1)",
	outline: "#8a8480",
	bar: "rgba(255, 255, 255, 0.8)",
	/** Tints screens while no cover is current. */
	defaultTint: "#f59a4e",
};

const darkColors: typeof lightColors = {
	...coverColors,
	background: "#1b1918",
	surface: "#2c2928",
	text: "#ffffff",
	secondaryText: "#b3aeab",
	onFilled: "#1b1918",
	accent: "#5fd6c4",
	inverseAccent: "#0a7368",
	error: "#ff8a80",
	errorSurface: "#47221f",
	warning: "#ffc078",
	warningSurface: "#45311a",
	tonal: "rgba(255, 255, 255, 0.1)",
	divider: "rgba(255, 255, 255, 0.1)",
	outline: "#85807c",
	bar: "rgba(44, 41, 40, 0.86)",
	defaultTint: "#b93a5e",
};

export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET_SIZE = 44;

const sharedTokens = {
	fonts,
	typography,
	/** Converts units of the 8-point grid to points. */
	space: (unitCount: number): number => unitCount * 8,
	radius: { thumbnail: 8, tile: 12, card: 16, largeCover: 18, sheet: 24, full: 999 },
	shadow: {
		floating: "0 4px 16px rgba(0, 0, 0, 0.18)",
		cover: "0 12px 32px rgba(0, 0, 0, 0.28)",
	},
};

export type ColorName = keyof typeof lightColors;
export type TextVariant = keyof typeof typography;
export type Theme = typeof sharedTokens & { isDark: boolean; colors: typeof lightColors };

export const themes: Record<"light" | "dark", Theme> = {
	light: { ...sharedTokens, isDark: false, colors: lightColors },
	dark: { ...sharedTokens, isDark: true, colors: darkColors },
};
