import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useListPadding } from "~/state/layout";
import { SCREEN_MARGIN } from "~/theme/themes";

interface BatchLayoutProps {
	header: ReactElement;
	items: readonly number[];
	renderItem: ListRenderItem<number>;
	/** The main button, which stays below the list. */
	children: ReactNode;
}

export function BatchLayout({
	header,
	items,
	renderItem,
	children,
}: BatchLayoutProps): ReactElement {
	const listPadding = useListPadding();
	return (
		<>
			<View style={styles.list}>
				<FlashList
					data={items}
					keyExtractor={String}
					renderItem={renderItem}
					ListHeaderComponent={header}
					maintainVisibleContentPosition={{ disabled: true }}
				/>
			</View>
			<View style={[styles.footer, listPadding]}>{children}</View>
		</>
	);
}

/** Stacks the header's cards with the screen margin. */
export function BatchHeader({ children }: { children: ReactNode }): ReactElement {
	return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
	list: { flex: 1 },
	header: {
		gap: theme.space(2),
		paddingHorizontal: SCREEN_MARGIN,
		paddingVertical: theme.space(1),
	},
	footer: {
		paddingTop: theme.space(1.5),
		paddingHorizontal: SCREEN_MARGIN,
		borderTopWidth: 1,
		borderTopColor: theme.colors.divider,
	},
}));
