import type { Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { useIsLargeText } from "~/theme/use-is-large-text";
import { Card, IconTile } from "../card";
import { SOURCE_ICONS } from "./source-icons";

const CHOICES = [
	{ kind: "cloud", href: "/sources/add-cloud" },
	{ kind: "server", href: "/sources/add-server" },
] as const;

export function AddSourceCards({ onOpen }: { onOpen: (href: Href) => void }): ReactElement {
	const { t } = useTranslation("sources");
	const isStacked = useIsLargeText();
	return (
		<View style={styles.choices(isStacked)}>
			{CHOICES.map(({ kind, href }) => (
				<Pressable key={kind} onPress={() => onOpen(href)} style={!isStacked && styles.choice}>
					<Card isPadded style={styles.card}>
						<IconTile icon={SOURCE_ICONS[kind]} />
						<View style={styles.texts}>
							<Text variant="rowTitle">{t(`add.${kind}`)}</Text>
							<Text variant="secondary">{t(`add.${kind}Providers`)}</Text>
						</View>
					</Card>
				</Pressable>
			))}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	choices: (isStacked: boolean) => ({
		flexDirection: isStacked ? "column" : "row",
		gap: theme.space(1.5),
	}),
	choice: { flex: 1 },
	card: { flexGrow: 1 },
	texts: { gap: theme.space(0.5) },
}));
