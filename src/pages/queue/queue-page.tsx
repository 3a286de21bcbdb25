import { MusicPlaylist } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatQueueContext } from "~/components/player/format-queue-context";
import { dismissAndOpen } from "~/components/screen/navigation";
import { Screen } from "~/components/screen/screen";
import { useToastClearance } from "~/components/sheets/toast-offset";
import { EmptyState } from "~/components/states/empty-state";
import { isQueueShuffled } from "~/core/playback/queue";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { joinDetails } from "~/state/format";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { SCREEN_MARGIN } from "~/theme/themes";
import { confirmAndClearQueue } from "./queue-actions";
import { QueueList } from "./queue-list";

export function QueuePage(): ReactElement {
	const { t } = useTranslation("player");
	const { playback } = useServices();
	const queue = useObservable(playback.queue);
	useToastClearance(0);
	const entryCount = queue.entryIds.length;
	if (entryCount === 0) {
		return (
			<Screen title={t("queue.title")} header="close" onBack={() => dismissAndOpen("/")}>
				<EmptyState
					icon={MusicPlaylist}
					title={t("queue.emptyTitle")}
					message={t("queue.emptyMessage")}
					action={{ label: t("empty.action"), onPress: () => dismissAndOpen("/") }}
				/>
			</Screen>
		);
	}
	return (
		<Screen
			title={t("queue.title")}
			header="close"
			actions={
				<Button
					label={t("queue.clear")}
					variant="text"
					isCompact
					onPress={() => confirmAndClearQueue(playback)}
				/>
			}
		>
			<View style={styles.summary}>
				<Text variant="label" numberOfLines={1} style={styles.context}>
					{formatQueueContext(queue.context)}
				</Text>
				<Text variant="secondary" isTabular>
					{joinDetails(
						isQueueShuffled(queue) && t("queue.shuffled"),
						t("queue.position", { position: queue.currentIndex + 1, total: entryCount }),
					)}
				</Text>
			</View>
			<QueueList queue={queue} />
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	summary: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		columnGap: theme.space(1.5),
		paddingHorizontal: SCREEN_MARGIN,
		paddingTop: theme.space(0.5),
		paddingBottom: theme.space(1.5),
	},
	context: { flexGrow: 1, flexShrink: 1 },
}));
