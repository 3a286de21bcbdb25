import type { ReactElement } from "react";
import { type DimensionValue, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface SkeletonProps {
	width: DimensionValue;
	/** Without a height the block is square. */
	height?: number;
	radius?: number;
}

/** A block in the shape of content that is loading. */
export function Skeleton({ width, height, radius = 6 }: SkeletonProps): ReactElement {
	const size = height === undefined ? { width, aspectRatio: 1 } : { width, height };
	return <View style={[styles.block, { ...size, borderRadius: radius }]} />;
}

const styles = StyleSheet.create((theme) => ({
	block: { backgroundColor: theme.colors.tonal },
}));
