import { BlurView } from "expo-blur";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import {
	MusicLibrary2,
	Radio,
	SearchNormal1,
	Setting2,
	VideoVertical,
} from "iconsax-react-nativejs";
import type { ReactElement, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { BoldSearchGlyph } from "~/primitives/glyphs";
import { Icon, type IconComponent } from "~/primitives/icon";
import { Pressable } from "~/primitives/pressable";
import { TAB_LIST_PROPS, TAB_ROLE } from "~/primitives/tab-roles";
import { Text } from "~/primitives/text";
import { TAB_BAR_HEIGHT } from "~/state/layout";

interface TabDefinition {
	name: "library" | "search" | "radio" | "samples" | "settings";
	icon: IconComponent;
	/** Replaces the filled variant of `icon`. */
	selectedIcon?: IconComponent;
}

const TABS: TabDefinition[] = [
	{ name: "library", icon: MusicLibrary2 },
	{ name: "search", icon: SearchNormal1, selectedIcon: BoldSearchGlyph },
	{ name: "radio", icon: Radio },
	{ name: "samples", icon: VideoVertical },
	{ name: "settings", icon: Setting2 },
];

interface TabBarProps extends Pick<BottomTabBarProps, "state" | "navigation"> {
	blurTarget: RefObject<View | null>;
}

export function TabBar({ state, navigation, blurTarget }: TabBarProps): ReactElement {
	const { t } = useTranslation();
	const { theme } = useUnistyles();
	const insets = useSafeAreaInsets();
	return (
		<View style={styles.container}>
			<BlurView
				blurTarget={blurTarget}
				blurMethod="dimezisBlurViewSdk31Plus"
				tint={theme.isDark ? "dark" : "light"}
				intensity={70}
			>
				<View
					{...TAB_LIST_PROPS}
					collapsable={false}
					style={[styles.bar, { paddingBottom: insets.bottom }]}
				>
					{TABS.map(({ name, icon, selectedIcon = icon }) => {
						const route = state.routes.find((candidate) => candidate.name === `(${name})`);
						if (!route) {
							return null;
						}
						const isSelected = route === state.routes[state.index];
						const color = isSelected ? "text" : "secondaryText";
						const handlePress = (): void => {
							// The selected tab's stack pops to its first screen on this event.
							navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
							if (!isSelected) {
								navigation.navigate(route.name, route.params);
							}
						};
						return (
							<Pressable
								key={name}
								role={TAB_ROLE}
								// The label stops growing, so iOS shows it enlarged on a long press.
								accessibilityShowsLargeContentViewer
								accessibilityLargeContentTitle={t(`tabs.${name}`)}
								aria-selected={isSelected}
								onPress={handlePress}
								style={styles.tab}
							>
								<Icon
									icon={isSelected ? selectedIcon : icon}
									size={24}
									color={color}
									isFilled={isSelected}
								/>
								<Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
									{t(`tabs.${name}`)}
								</Text>
							</Pressable>
						);
					})}
				</View>
			</BlurView>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: { position: "absolute", left: 0, right: 0, bottom: 0 },
	bar: { flexDirection: "row", backgroundColor: theme.colors.bar },
	tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: "center", justifyContent: "center", gap: 3 },
}));
