import type { ComponentType, ReactElement } from "react";
import { useUnistyles } from "react-native-unistyles";
import type { ColorName } from "~/theme/themes";

export interface GlyphProps {
	size?: number;
	color?: string;
	variant?: "Linear" | "Bold";
}

/** An Iconsax icon, or one of `glyphs.tsx`. */
export type IconComponent = ComponentType<GlyphProps>;

export interface IconProps {
	icon: IconComponent;
	size?: number;
	color?: ColorName;
	isFilled?: boolean;
}

/** Decorative: the control or row around it carries the accessibility label. */
export function Icon({
	icon: Glyph,
	size = 22,
	color = "text",
	isFilled = false,
}: IconProps): ReactElement {
	const { theme } = useUnistyles();
	return <Glyph size={size} color={theme.colors[color]} variant={isFilled ? "Bold" : "Linear"} />;
}
