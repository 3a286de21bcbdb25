import { type ReactElement, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type FlatList, View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedScrollHandler } from "react-native-reanimated";
import NativeReorderableList, {
	type ReorderableListProps as NativeReorderableListProps,
	useIsActive,
	useReorderableDrag,
} from "react-native-reorderable-list";
import { StyleSheet } from "react-native-unistyles";
import { scheduleOnRN } from "react-native-worklets";
import { DragGlyph } from "~/primitives/glyphs";
import { playHaptic } from "~/primitives/haptics";
import { IconButton } from "~/primitives/icon-button";
import { formatCount } from "~/state/format";
import { useListPadding } from "~/state/layout";
import { FastScroller } from "./paged-list/fast-scroller";
import { ScrollLabel } from "./paged-list/scroll-label";
import { useFastScroller } from "./paged-list/use-fast-scroller";

/** Lets horizontal swipes reach the rows and the stack's back gesture. */
const DRAG_ACTIVATION_DISTANCE = 4;

interface ReorderableListProps<Item>
	extends Omit<NativeReorderableListProps<Item>, "renderItem" | "onReorder" | "onScroll"> {
	/** `dragHandle` belongs in the row's trailing controls. */
	renderRow: (item: Item, index: number, dragHandle: ReactElement) => ReactElement;
	/** Names the item for screen readers. */
	getItemName: (item: Item) => string;
	/** Must update `data` synchronously, or the row jumps back until it does. */
	onMove: (fromIndex: number, toIndex: number) => void;
}

export function ReorderableList<Item>({
	renderRow,
	getItemName,
	onMove,
	...props
}: ReorderableListProps<Item>): ReactElement {
	const listPadding = useListPadding();
	const listRef = useRef<FlatList<Item>>(null);
	const scroller = useFastScroller(listRef, props.data.length);
	const { handleScroll } = scroller;
	const scrollHandler = useAnimatedScrollHandler(
		({ contentOffset, contentSize, layoutMeasurement }) => {
			scheduleOnRN(handleScroll, { contentOffset, contentSize, layoutMeasurement });
		},
	);
	const panGesture = useMemo(
		() => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
		[],
	);
	const moveItem = (fromIndex: number, toIndex: number): void => {
		playHaptic("drop");
		onMove(fromIndex, toIndex);
	};
	return (
		<View style={styles.container}>
			<NativeReorderableList
				ref={listRef}
				showsVerticalScrollIndicator={!scroller.isEnabled}
				onScroll={scrollHandler}
				contentContainerStyle={listPadding}
				autoscrollThresholdOffset={{ end: listPadding.paddingBottom }}
				panGesture={panGesture}
				shouldUpdateActiveItem
				{...props}
				onReorder={({ from, to }) => moveItem(from, to)}
				renderItem={({ item, index }) => (
					<LiftedRow>
						{renderRow(
							item,
							index,
							<DragHandle
								name={getItemName(item)}
								index={index}
								itemCount={props.data.length}
								onMove={moveItem}
							/>,
						)}
					</LiftedRow>
				)}
			/>
			{scroller.isEnabled && (
				<FastScroller
					controller={scroller}
					renderLabel={(index) => <ScrollLabel text={formatCount(index + 1)} />}
				/>
			)}
		</View>
	);
}

function LiftedRow({ children }: { children: ReactElement }): ReactElement {
	return <View style={useIsActive() ? styles.lifted : undefined}>{children}</View>;
}

interface DragHandleProps {
	name: string;
	index: number;
	itemCount: number;
	onMove: (fromIndex: number, toIndex: number) => void;
}

function DragHandle({ name, index, itemCount, onMove }: DragHandleProps): ReactElement {
	const { t } = useTranslation();
	const startDrag = useReorderableDrag();
	const actions = [
		...(index > 0 ? [{ name: "moveUp", label: t("actions.moveUp") }] : []),
		...(index < itemCount - 1 ? [{ name: "moveDown", label: t("actions.moveDown") }] : []),
	];
	return (
		<IconButton
			icon={DragGlyph}
			size={22}
			color="secondaryText"
			label={t("actions.reorder", { name })}
			onPressIn={startDrag}
			accessibilityActions={actions}
			onAccessibilityAction={({ nativeEvent }) =>
				onMove(index, nativeEvent.actionName === "moveUp" ? index - 1 : index + 1)
			}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: { flex: 1 },
	lifted: {
		borderRadius: theme.radius.tile,
		backgroundColor: theme.colors.surface,
		boxShadow: theme.shadow.floating,
	},
}));
