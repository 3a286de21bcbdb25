import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";
import type { ScrollViewProps } from "react-native";
import { MenuButton } from "../list-row";
import { Screen } from "../screen/screen";
import { NotFoundState } from "../states/not-found-state";
import { QueryView } from "../states/query-view";
import { CollectionSkeleton, useHeaderCoverSize } from "./collection-header";

/** The gaps around a CollectionHeader's cover, and its title's first line. */
const TITLE_BOTTOM_OFFSET = 54;

export type ScrollHandler = NonNullable<ScrollViewProps["onScroll"]>;

interface CollectionScreenProps<Data> {
	/** Its data is null when the collection does not exist. */
	query: UseQueryResult<Data | null>;
	name: string | undefined;
	coverRef: string | null | undefined;
	/** False when the list has no CollectionHeader to show the name. */
	hasListHeader?: boolean;
	onOpenMenu: (data: Data) => void;
	/** Renders the list, which must report its scroll events to `onScroll`. */
	children: (data: Data, onScroll: ScrollHandler) => ReactNode;
}

/** The frame of an album, artist or playlist page. It shows `name` once the list's title scrolls away. */
export function CollectionScreen<Data>({
	query,
	name,
	coverRef,
	hasListHeader = true,
	onOpenMenu,
	children,
}: CollectionScreenProps<Data>): ReactElement {
	const { data } = query;
	const titleBottom = useHeaderCoverSize() + TITLE_BOTTOM_OFFSET;
	const [isPastTitle, setIsPastTitle] = useState(false);
	const handleScroll: ScrollHandler = ({ nativeEvent }) =>
		setIsPastTitle(nativeEvent.contentOffset.y > titleBottom);
	return (
		<Screen
			title={isPastTitle || !hasListHeader ? name : undefined}
			tintCoverRef={coverRef}
			actions={
				data && name !== undefined && <MenuButton name={name} onPress={() => onOpenMenu(data)} />
			}
		>
			<QueryView query={query} skeleton={<CollectionSkeleton />}>
				{() => (data ? children(data, handleScroll) : <NotFoundState />)}
			</QueryView>
		</Screen>
	);
}
