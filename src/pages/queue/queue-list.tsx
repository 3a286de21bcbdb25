import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { ReorderableList } from "~/components/reorderable-list";
import type { Queue } from "~/core/playback/queue";
import { useScreenInsets } from "~/state/layout";
import { useServices } from "~/state/services";
import { QueueRow } from "./queue-row";

const MINIMUM_ROW_HEIGHT = 66;
const ROW_TEXT_HEIGHT = 40;
const ROW_SPACING = 16;
/** The title and summary above the list, at the default text size. */
const PAGE_HEADER_HEIGHT = 92;
/** In screens, including the visible one. */
const RENDER_WINDOW_SIZE = 5;

export function QueueList({ queue }: { queue: Queue }): ReactElement {
	const { t } = useTranslation("player");
	const { playback } = useServices();
	const { fontScale, height: windowHeight } = useWindowDimensions();
	// A fixed height lets the list open at any index without measuring the rows before it.
	const rowHeight = Math.max(
		MINIMUM_ROW_HEIGHT,
		Math.ceil(ROW_TEXT_HEIGHT * fontScale) + ROW_SPACING,
	);
	const insets = useScreenInsets();
	const viewportHeight = windowHeight - insets.top - insets.bottom - PAGE_HEADER_HEIGHT;
	// The list renders nothing before its initial index until it scrolls, which a short one cannot.
	const canScroll = queue.entryIds.length * rowHeight > viewportHeight;
	const [initialIndex] = useState(canScroll ? Math.max(0, queue.currentIndex - 1) : 0);
	return (
		<ReorderableList
			data={queue.entryIds as number[]}
			keyExtractor={String}
			getItemName={(entryId) =>
				t("queue.entryName", { position: queue.entryIds.indexOf(entryId) + 1 })
			}
			getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
			initialScrollIndex={initialIndex}
			initialNumToRender={Math.ceil(viewportHeight / rowHeight) + 1}
			windowSize={RENDER_WINDOW_SIZE}
			onMove={(fromIndex, toIndex) =>
				playback.moveQueueEntry(queue.entryIds[fromIndex] as number, toIndex)
			}
			renderRow={(entryId, index, dragHandle) => (
				<QueueRow
					entryId={entryId}
					trackId={queue.trackIds[index] as number}
					isCurrent={index === queue.currentIndex}
					height={rowHeight}
					dragHandle={dragHandle}
				/>
			)}
		/>
	);
}
