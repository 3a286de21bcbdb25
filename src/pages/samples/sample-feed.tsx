import { ArrowDown2, ArrowUp2 } from "iconsax-react-nativejs";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useDebouncedCallback } from "use-debounce";
import { LightStatusBar } from "~/components/player/light-status-bar";
import type { SamplesState } from "~/core/samples/samples-mode";
import { IconButton } from "~/primitives/icon-button";
import { Text } from "~/primitives/text";
import { useScreenInsets } from "~/state/layout";
import { useServices } from "~/state/services";
import { SCREEN_MARGIN } from "~/theme/themes";
import { HEADER_HEIGHT, SampleCard } from "./sample-card";

/** The cards that a scroll only passes must not start to play. */
const SCROLL_SETTLE_MS = 80;
const PAGE_ALIGNMENT_TOLERANCE = 0.02;

export function SampleFeed({ clips, currentIndex }: SamplesState): ReactElement {
	const { t } = useTranslation("samples");
	const { samples } = useServices();
	const insets = useScreenInsets();
	const isMotionReduced = useReducedMotion();
	const list = useRef<FlatList>(null);
	const [pageHeight, setPageHeight] = useState(useSafeAreaFrame().height);

	const selectSettledCard = useDebouncedCallback((offset: number): void => {
		const index = Math.round(offset / pageHeight);
		const isAligned = Math.abs(offset / pageHeight - index) < PAGE_ALIGNMENT_TOLERANCE;
		if (isAligned && index !== currentIndex) {
			samples.selectClip(index);
		}
	}, SCROLL_SETTLE_MS);
	useEffect(() => {
		selectSettledCard.cancel();
		list.current?.scrollToOffset({ offset: currentIndex * pageHeight, animated: !isMotionReduced });
	}, [currentIndex, pageHeight, isMotionReduced, selectSettledCard]);

	const buttonProps = { color: "onCover", fill: "onCoverTonal", size: 20 } as const;
	return (
		<View
			style={styles.screen}
			onLayout={({ nativeEvent: { layout } }) => setPageHeight(layout.height || pageHeight)}
		>
			<LightStatusBar />
			<FlatList
				ref={list}
				data={clips}
				keyExtractor={(_, index) => String(index)}
				getItemLayout={(_, index) => ({ index, length: pageHeight, offset: pageHeight * index })}
				renderItem={({ item, index }) => (
					<SampleCard
						clipTrack={item.track}
						index={index}
						isCurrent={index === currentIndex}
						height={pageHeight}
					/>
				)}
				pagingEnabled
				scrollsToTop={false}
				showsVerticalScrollIndicator={false}
				initialNumToRender={2}
				windowSize={3}
				scrollEventThrottle={16}
				onScroll={({ nativeEvent }) => selectSettledCard(nativeEvent.contentOffset.y)}
			/>
			<View pointerEvents="box-none" style={[styles.header, { top: insets.top }]}>
				<Text
					role="heading"
					variant="screenTitle"
					color="onCover"
					numberOfLines={1}
					maxFontSizeMultiplier={1.4}
					style={styles.title}
				>
					{t("title")}
				</Text>
				<IconButton
					{...buttonProps}
					icon={ArrowUp2}
					label={t("previous")}
					isDisabled={currentIndex === 0}
					onPress={() => samples.selectClip(currentIndex - 1)}
				/>
				<IconButton
					{...buttonProps}
					icon={ArrowDown2}
					label={t("next")}
					onPress={() => samples.selectClip(currentIndex + 1)}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	screen: { flex: 1, backgroundColor: theme.colors.coverBackground },
	header: {
		position: "absolute",
		left: SCREEN_MARGIN,
		right: SCREEN_MARGIN,
		height: HEADER_HEIGHT,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1),
	},
	title: { flex: 1 },
}));
