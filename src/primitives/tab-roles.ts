import { Platform, type Role, type ViewProps } from "react-native";

/** React Native gives the "tab" role no VoiceOver trait, so on iOS a tab is a selectable button. */
export const TAB_ROLE: Role = Platform.OS === "ios" ? "button" : "tab";

/** iOS groups tabs by the "tabbar" trait, a name that only `accessibilityRole` on iOS accepts. */
export const TAB_LIST_PROPS: ViewProps =
	Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" };
