import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { Musicnote } from "iconsax-react-nativejs";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet as NativeStyleSheet, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconComponent } from "~/primitives/icon";
import { useCoverUri } from "~/state/covers";
import { getFallbackGradient } from "~/theme/cover-colors";
import { FADE_DURATION_MS } from "~/theme/motion";

export const ROW_COVER_SIZE = 52;
const MAXIMUM_THUMBNAIL_SIZE = 200;

interface CoverFrameProps {
	size?: number;
	/** "circle" is for artists. */
	shape?: "rounded" | "circle" | "square";
	hasShadow?: boolean;
}

interface CoverProps extends CoverFrameProps {
	/** Determines the gradient that replaces a missing image: the album key where there is one. */
	fallbackKey: string;
	fallbackIcon?: IconComponent;
}

/** A cover from the library. */
export function Cover({
	coverRef,
	...props
}: CoverProps & { coverRef: string | null }): ReactElement {
	const isLarge = (props.size ?? ROW_COVER_SIZE) > MAXIMUM_THUMBNAIL_SIZE;
	return <CoverImage {...props} uri={useCoverUri(coverRef, isLarge ? "large" : "thumbnail")} />;
}

/** A cover from any URI. Null shows the fallback, and undefined a skeleton. */
export function CoverImage({
	uri,
	fallbackKey,
	fallbackIcon = Musicnote,
	size = ROW_COVER_SIZE,
	...frameProps
}: CoverProps & { uri: string | null | undefined }): ReactElement {
	return (
		<CoverFrame {...frameProps} size={size}>
			{uri === null && (
				<>
					<LinearGradient
						colors={getFallbackGradient(fallbackKey)}
						start={[0, 0]}
						end={[1, 1]}
						style={NativeStyleSheet.absoluteFill}
					/>
					<View>
						<Icon icon={fallbackIcon} size={Math.round(size * 0.4)} color="onCover" isFilled />
					</View>
				</>
			)}
			{uri && (
				<Image
					source={uri}
					recyclingKey={uri}
					accessibilityLabel=""
					cachePolicy="memory"
					transition={FADE_DURATION_MS}
					style={NativeStyleSheet.absoluteFill}
				/>
			)}
		</CoverFrame>
	);
}

export function CoverFrame({
	size = ROW_COVER_SIZE,
	shape = "rounded",
	hasShadow = false,
	children,
}: CoverFrameProps & { children: ReactNode }): ReactElement {
	return (
		<View
			aria-hidden
			style={[styles.frame(shape, size), { width: size, height: size }, hasShadow && styles.shadow]}
		>
			{children}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	frame: (shape: NonNullable<CoverFrameProps["shape"]>, size: number) => {
		const largeRadius = size > MAXIMUM_THUMBNAIL_SIZE ? theme.radius.largeCover : theme.radius.tile;
		const roundedRadius = size < 96 ? theme.radius.thumbnail : largeRadius;
		return {
			alignItems: "center",
			justifyContent: "center",
			overflow: "hidden",
			borderRadius: { rounded: roundedRadius, circle: theme.radius.full, square: 0 }[shape],
			backgroundColor: theme.colors.tonal,
		};
	},
	shadow: { boxShadow: theme.shadow.cover },
}));
