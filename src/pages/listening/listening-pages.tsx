import { router } from "expo-router";
import { Headphone, Shuffle } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListToolbar } from "~/components/library/list-toolbar";
import { TrackRow } from "~/components/library/track-row";
import { PagedFlashList } from "~/components/paged-list/paged-flash-list";
import { Screen } from "~/components/screen/screen";
import { EmptyState } from "~/components/states/empty-state";
import type { Track } from "~/core/models/track";
import { IconButton } from "~/primitives/icon-button";
import { formatRelativeTime } from "~/state/format";
import { createTrackSource } from "~/state/library";
import type { PagedSource } from "~/state/paged-list";
import { useServices } from "~/state/services";
import {
	createListCollection,
	playCollection,
	type TrackCollection,
} from "~/state/track-collection";

export function HistoryPage(): ReactElement {
	const { t } = useTranslation("playlists");
	const { history, platform } = useServices();
	return (
		<ListeningScreen
			title={t("history.title")}
			source={{
				topics: ["history", "tracks"],
				key: ["history"],
				countItems: () => history.countPlayEvents(),
				listItems: (page) => history.listPlayEvents(page),
			}}
			collection={{ context: { kind: "history" }, listTrackIds: () => history.listTrackIds() }}
			formatSummary={(count) => t("playCount", { count })}
			describeItem={({ track, playedAt }) => ({
				track,
				note: formatRelativeTime(playedAt, platform.clock.now()),
			})}
		/>
	);
}

export function MostPlayedPage(): ReactElement {
	const { t } = useTranslation("playlists");
	return (
		<PlayedTracksScreen
			kind="mostPlayed"
			formatNote={(track) => t("playCount", { count: track.playCount })}
		/>
	);
}

export function RecentlyPlayedPage(): ReactElement {
	const { clock } = useServices().platform;
	return (
		<PlayedTracksScreen
			kind="recentlyPlayed"
			formatNote={(track) => formatRelativeTime(track.lastPlayedAt ?? 0, clock.now())}
		/>
	);
}

interface PlayedTracksScreenProps {
	kind: "mostPlayed" | "recentlyPlayed";
	formatNote: (track: Track) => string;
}

function PlayedTracksScreen({ kind, formatNote }: PlayedTracksScreenProps): ReactElement {
	const { t } = useTranslation(["playlists", "common"]);
	const services = useServices();
	return (
		<ListeningScreen
			title={t(`${kind}.title`)}
			source={createTrackSource(services, { kind })}
			collection={createListCollection(services, { kind })}
			formatSummary={(count) => t("common:songCount", { count })}
			describeItem={(track) => ({ track, note: formatNote(track) })}
		/>
	);
}

interface ListeningScreenProps<Item> {
	title: string;
	source: PagedSource<Item>;
	collection: TrackCollection;
	formatSummary: (itemCount: number) => string;
	describeItem: (item: Item) => { track: Track; note: string };
}

function ListeningScreen<Item>({
	title,
	source,
	collection,
	formatSummary,
	describeItem,
}: ListeningScreenProps<Item>): ReactElement {
	const { t } = useTranslation(["playlists", "library"]);
	const services = useServices();
	return (
		<Screen title={title}>
			<PagedFlashList
				source={source}
				renderHeader={(itemCount) =>
					itemCount ? (
						<ListToolbar summary={formatSummary(itemCount)}>
							<IconButton
								icon={Shuffle}
								size={20}
								fill="tonal"
								label={t("library:shuffleAll")}
								onPress={() => playCollection(services, collection, true)}
							/>
						</ListToolbar>
					) : undefined
				}
				renderRow={(item, index) => (
					<TrackRow {...describeItem(item)} index={index} collection={collection} />
				)}
				emptyState={
					<EmptyState
						isInline
						icon={Headphone}
						title={t("noPlays.title")}
						message={t("noPlays.message")}
						action={{ label: t("noPlays.action"), onPress: () => router.dismissTo("/?tab=songs") }}
					/>
				}
			/>
		</Screen>
	);
}
