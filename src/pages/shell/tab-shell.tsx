import { BlurTargetView } from "expo-blur";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import { type ReactElement, useRef } from "react";
import type { View } from "react-native";
import { MiniPlayer } from "~/components/mini-player/mini-player";
import { IsInTabShellContext } from "~/state/layout";
import { TabBar } from "./tab-bar";

export function TabShell(): ReactElement {
	const blurTarget = useRef<View>(null);
	// Android blurs only views outside the blur's own subtree, so the bar is the screens' sibling.
	return (
		<IsInTabShellContext value>
			<Tabs
				screenOptions={{ headerShown: false }}
				tabBar={() => null}
				layout={({ children, state, navigation }) => (
					<>
						<BlurTargetView ref={blurTarget} style={{ flex: 1 }}>
							{children}
						</BlurTargetView>
						<TabBar
							state={state}
							navigation={navigation as BottomTabBarProps["navigation"]}
							blurTarget={blurTarget}
						/>
						<MiniPlayer />
					</>
				)}
			>
				<Tabs.Screen name="(library)" />
			</Tabs>
		</IsInTabShellContext>
	);
}
