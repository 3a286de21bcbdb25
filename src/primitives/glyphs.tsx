import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import type { GlyphProps, IconComponent } from "./icon";

/** Draws a shape that Iconsax lacks, on its 24-point grid. */
function createGlyph(path: string, strokeWidth: number, isSolid = false): IconComponent {
	return function Glyph({ size, color }: GlyphProps): ReactElement {
		return (
			<Svg width={size} height={size} viewBox="0 0 24 24">
				<Path
					d={path}
					fill={isSolid ? color : "none"}
					stroke={color}
					strokeWidth={strokeWidth}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
			</Svg>
		);
	};
}

export const CheckGlyph = createGlyph("M5 12.5l4.5 4.5L19 7.5", 2.2);
export const CloseGlyph = createGlyph("M6 6l12 12M18 6L6 18", 1.6);
export const DragGlyph = createGlyph("M5 9h14M5 15h14", 1.6);
export const MoreGlyph = createGlyph("M12 5.5v.01M12 12v.01M12 18.5v.01", 3.4);
export const PlayGlyph = createGlyph("M7.5 5.5v13l11-6.5z", 3.5, true);
export const StopGlyph = createGlyph("M6 6h12v12H6z", 4, true);
/** Iconsax's filled magnifier reads as a plain disc. */
export const BoldSearchGlyph = createGlyph(
	"M11 3a8 8 0 1 0 0 16a8 8 0 0 0 0 -16M17 17l4.5 4.5",
	2.6,
);
