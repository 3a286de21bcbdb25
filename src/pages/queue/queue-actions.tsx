import { ArrowDown, ArrowUp, Next, Trash } from "iconsax-react-nativejs";
import { TrackCover } from "~/components/cover/library-covers";
import { showActionSheet } from "~/components/sheets/action-sheet";
import { confirmAction } from "~/components/sheets/confirm-sheet";
import type { Track } from "~/core/models/track";
import type { PlaybackController } from "~/core/playback/playback-controller";
import { getEntryPosition } from "~/core/playback/queue";
import { i18n } from "~/i18n";
import { showUndoToast } from "~/primitives/toast";
import { formatArtist } from "~/state/format";

const t = i18n.getFixedT(null, "player");

export function removeEntry(playback: PlaybackController, entryId: number, title: string): void {
	const position = getEntryPosition(playback.queue.get(), entryId);
	if (position) {
		playback.removeQueueEntry(entryId);
		showUndoToast(t("queue.removed", { title }), () => playback.restoreQueueEntry(position));
	}
}

export async function confirmAndClearQueue(playback: PlaybackController): Promise<void> {
	const isConfirmed = await confirmAction({
		title: t("queue.clearTitle"),
		message: t("queue.clearMessage"),
		confirmLabel: t("queue.clearConfirm"),
		isDestructive: true,
	});
	if (isConfirmed) {
		playback.clearQueue();
	}
}

/** Offers the drag and the swipe as taps. */
export function showEntryMenu(playback: PlaybackController, entryId: number, track: Track): void {
	const { entryIds, currentIndex } = playback.queue.get();
	const index = entryIds.indexOf(entryId);
	const moveAfterCurrent = (): void => {
		const queue = playback.queue.get();
		const isBeforeCurrent = queue.entryIds.indexOf(entryId) <= queue.currentIndex;
		playback.moveQueueEntry(entryId, queue.currentIndex + (isBeforeCurrent ? 0 : 1));
	};
	showActionSheet({
		title: track.title,
		subtitle: formatArtist(track.artist),
		leading: <TrackCover track={track} />,
		actions: [
			index !== currentIndex && {
				label: i18n.t("library:menu.playNext"),
				icon: Next,
				onPress: moveAfterCurrent,
			},
			index > 0 && {
				label: i18n.t("actions.moveUp"),
				icon: ArrowUp,
				onPress: () => playback.moveQueueEntry(entryId, index - 1),
			},
			index < entryIds.length - 1 && {
				label: i18n.t("actions.moveDown"),
				icon: ArrowDown,
				onPress: () => playback.moveQueueEntry(entryId, index + 1),
			},
			{
				label: t("queue.remove"),
				icon: Trash,
				isDestructive: true,
				onPress: () => removeEntry(playback, entryId, track.title),
			},
		],
	});
}
