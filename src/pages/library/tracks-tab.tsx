import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { TrackRow } from "~/components/library/track-row";
import { PagedFlashList } from "~/components/paged-list/paged-flash-list";
import { useSetting } from "~/state/device";
import { createTrackSource, isOfflineOnlyAtom } from "~/state/library";
import { useServices } from "~/state/services";
import { createListCollection } from "~/state/track-collection";
import { LibraryEmptyState } from "./library-empty-state";
import { LibraryListHeader } from "./library-list-header";
import { getScrollLabel } from "./scroll-label";

export function TracksTab({ tab }: { tab: "songs" | "favorites" }): ReactElement {
	const services = useServices();
	const sort = useSetting("tabSorts")[tab];
	const list = { kind: tab, sort, isOfflineOnly: useAtomValue(isOfflineOnlyAtom) };
	const collection = createListCollection(services, list);
	return (
		<PagedFlashList
			source={createTrackSource(services, list)}
			renderHeader={(itemCount) => <LibraryListHeader tab={tab} itemCount={itemCount} />}
			renderRow={(track, index) => <TrackRow track={track} index={index} collection={collection} />}
			getScrollLabel={(track) => getScrollLabel(sort.field, track)}
			emptyState={<LibraryEmptyState tab={tab} />}
		/>
	);
}
