import type { QueueContext } from "~/core/playback/queue";
import { i18n } from "~/i18n";

const t = i18n.getFixedT(null, "player");

/** "Playing from Costa Lenta". */
export function formatQueueContext(context: QueueContext | null): string {
	return context
		? t("playingFrom", { name: context.name ?? t(`contexts.${context.kind}`) })
		: t("nowPlaying");
}
