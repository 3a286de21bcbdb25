import { SearchStatus } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { openSheet } from "~/components/sheets/sheet-stack";
import type { CatalogMatch } from "~/core/enrichment/catalog-match";
import type { IdentificationMatch } from "~/core/enrichment/song-identifier";
import { CancelledError } from "~/core/utilities/async";
import { i18n } from "~/i18n";
import { Button } from "~/primitives/button";
import { ProgressRing } from "~/primitives/progress";
import { Text } from "~/primitives/text";
import { LevelDial } from "./level-dial";
import { describeMatch, MatchCover } from "./match-parts";
import { FailureNotice, SheetMessage, SheetNotice } from "./sheet-notice";
import { useIdentification } from "./use-identification";

const MATCH_COVER_SIZE = 136;

/** Closing the sheet in any way stops the recording or the upload. */
export function showIdentifySheet(onApply: (match: CatalogMatch) => void): void {
	const abortController = new AbortController();
	openSheet(
		i18n.t("tags:editor.identify"),
		(close) => <IdentifySheet signal={abortController.signal} onApply={onApply} onClose={close} />,
		{ onClose: () => abortController.abort() },
	);
}

interface IdentifySheetProps {
	signal: AbortSignal;
	onApply: (match: CatalogMatch) => void;
	onClose: () => void;
}

function IdentifySheet({ signal, onApply, onClose }: IdentifySheetProps): ReactElement {
	const { t } = useTranslation(["tags", "common"]);
	const { attempt, samples, isRecorded } = useIdentification(signal);
	const { data: match, error } = attempt;
	const retryAttempt = (): void => attempt.mutate();
	const cancelButton = (
		<Button label={t("common:actions.cancel")} variant="tonal" onPress={onClose} />
	);

	if (error && !(error instanceof CancelledError)) {
		return <FailureNotice error={error} onRetry={retryAttempt} onClose={onClose} />;
	}
	if (match === undefined) {
		const title = t(isRecorded ? "identify.searching" : "identify.listening");
		return (
			<SheetMessage
				picture={<LevelDial samples={samples} isRecorded={isRecorded} label={title} />}
				title={title}
				message={t(isRecorded ? "identify.searchingHint" : "identify.hint")}
			>
				{cancelButton}
			</SheetMessage>
		);
	}
	if (match === null) {
		return (
			<SheetNotice
				icon={SearchStatus}
				title={t("identify.noMatchTitle")}
				message={t("identify.noMatchMessage")}
			>
				<Button label={t("common:actions.retry")} onPress={retryAttempt} />
				{cancelButton}
			</SheetNotice>
		);
	}
	return (
		<SheetMessage
			picture={<MatchPicture match={match} />}
			title={match.title}
			message={describeMatch(match)}
		>
			<Button
				label={t("match.apply")}
				onPress={() => {
					onClose();
					onApply(match);
				}}
			/>
			<Button label={t("identify.listenAgain")} variant="tonal" onPress={retryAttempt} />
		</SheetMessage>
	);
}

function MatchPicture({ match }: { match: IdentificationMatch }): ReactElement {
	const { t } = useTranslation("tags");
	return (
		<View style={styles.matchPicture}>
			<MatchCover match={match} size={MATCH_COVER_SIZE} hasShadow />
			<View style={styles.confidence}>
				<ProgressRing fraction={match.confidence} size={16} />
				<Text variant="label" isTabular>
					{t("identify.confidence", { percent: Math.round(match.confidence * 100) })}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	matchPicture: { alignItems: "center", gap: theme.space(2) },
	confidence: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1),
		paddingHorizontal: theme.space(1.5),
		paddingVertical: theme.space(0.5),
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.tonal,
	},
}));
