import { Sound, Warning2 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Station } from "~/core/radio/station";
import { i18n } from "~/i18n";
import { Icon } from "~/primitives/icon";
import { Spinner } from "~/primitives/spinner";
import type { StationPlayback } from "~/state/radio";

type CurrentStation = StationPlayback["current"];

/** Returns the accessibility label of a tile or row: "name, subtitle, activity". */
export function createStationLabel(
	station: Station,
	subtitle: string,
	current: CurrentStation,
): string {
	const activity = current && !current.problem && i18n.t(`radio:activity.${current.status}`);
	return [station.name, subtitle, activity].filter(Boolean).join(", ");
}

/** A round badge for a station that connects, plays or has failed. */
export function StationActivityBadge({
	current,
}: {
	current: CurrentStation;
}): ReactElement | null {
	if (current === null || (current.status === "paused" && current.problem === null)) {
		return null;
	}
	return (
		<View aria-hidden style={styles.badge}>
			{current.status === "buffering" && <Spinner />}
			{current.status === "playing" && <Icon icon={Sound} size={16} color="accent" />}
			{current.status === "paused" && <Icon icon={Warning2} size={16} color="error" isFilled />}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	badge: {
		position: "absolute",
		right: theme.space(0.5),
		bottom: theme.space(0.5),
		width: 28,
		height: 28,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.surface,
	},
}));
