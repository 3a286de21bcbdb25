import {
	CloudCross,
	Edit2,
	GlobalSearch,
	MessageSearch,
	MessageText1,
	Warning2,
} from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Track } from "~/core/models/track";
import { Button } from "~/primitives/button";
import { openLyricsEditor } from "./lyrics-menu";
import { LyricsMessage } from "./lyrics-message";
import type { OnlineLyricsFetch } from "./use-online-lyrics-fetch";

const ICON_BY_PROBLEM = {
	notFound: MessageSearch,
	offline: CloudCross,
	unreachable: CloudCross,
	failed: Warning2,
	notConfigured: CloudCross,
};

interface MissingLyricsProps {
	track: Track;
	onlineFetch: OnlineLyricsFetch;
}

export function MissingLyrics({ track, onlineFetch }: MissingLyricsProps): ReactElement {
	const { t } = useTranslation(["lyrics", "common"]);
	const { problem, isPending, start } = onlineFetch;
	const textKey = problem ? (`fetch.${problem}` as const) : "empty";
	const idleLabel = problem ? t("common:actions.retry") : t("actions.fetch");
	return (
		<LyricsMessage
			icon={problem ? ICON_BY_PROBLEM[problem] : MessageText1}
			title={t(`${textKey}.title`)}
			message={t(`${textKey}.message`)}
		>
			{problem !== "notConfigured" && (
				<Button
					label={isPending ? t("fetch.pending") : idleLabel}
					icon={GlobalSearch}
					variant="onCover"
					isLoading={isPending}
					onPress={start}
				/>
			)}
			<Button
				label={t("actions.write")}
				icon={Edit2}
				variant="onCoverTonal"
				onPress={() => openLyricsEditor(track)}
			/>
		</LyricsMessage>
	);
}
