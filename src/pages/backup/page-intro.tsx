import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { StatePicture } from "~/components/states/state-picture";
import type { IconComponent } from "~/primitives/icon";
import { Text } from "~/primitives/text";

/** Below this height the picture would push the main action off the screen. */
const MIN_WINDOW_HEIGHT_FOR_PICTURE = 700;

interface PageIntroProps {
	icon: IconComponent;
	title: string;
	message: string;
}

export function PageIntro({ icon, title, message }: PageIntroProps): ReactElement {
	const hasPicture = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_PICTURE;
	return (
		<View style={styles.intro(hasPicture)}>
			{hasPicture && <StatePicture icon={icon} size={96} />}
			<View style={styles.texts}>
				<Text role="heading" variant="resourceTitle" isCentered>
					{title}
				</Text>
				<Text variant={hasPicture ? "body" : "callout"} color="secondaryText" isCentered>
					{message}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	intro: (hasPicture: boolean) => ({
		gap: theme.space(3),
		paddingVertical: theme.space(hasPicture ? 1.5 : 0),
	}),
	texts: { gap: theme.space(1), paddingHorizontal: theme.space(1) },
}));
