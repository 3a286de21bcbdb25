import { Sound } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Station } from "~/core/radio/station";
import { i18n } from "~/i18n";
import { Icon } from "~/primitives/icon";
import { Spinner } from "~/primitives/spinner";
import type { StationPlayback } from "~/state/radio";

const ICON_SIZE = 16;

/** Returns the accessibility label of a tile or row: "name, subtitle, activity". */
export function createStationLabel(
	station: Station,
	subtitle: string,
	current: StationPlayback["current"],
): string {
	const activity = current && !current.problem && i18n.t(`radio:activity.${current.status}`);
	return [station.name, subtitle, activity].filter(Boolean).join(", ");
}

/** Goes before the subtitle of the station that connects or plays. */
export function StationActivityIcon({ isBuffering }: { isBuffering: boolean }): ReactElement {
	return (
		<View aria-hidden style={styles.icon}>
			{isBuffering ? (
				<View style={styles.spinner}>
					<Spinner />
				</View>
			) : (
				<Icon icon={Sound} size={ICON_SIZE} color="accent" />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	icon: { width: ICON_SIZE, height: ICON_SIZE, alignItems: "center", justifyContent: "center" },
	spinner: { transform: [{ scale: 0.7 }] },
});
