import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { StatePicture } from "~/components/states/state-picture";
import type { IconComponent } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { useIsShortWindow } from "~/theme/use-is-short-window";

interface PageIntroProps {
	icon: IconComponent;
	title: string;
	message: string;
}

export function PageIntro({ icon, title, message }: PageIntroProps): ReactElement {
	// In a short window the picture would push the main action off the screen.
	const hasPicture = !useIsShortWindow();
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
