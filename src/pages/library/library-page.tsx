import { router, useLocalSearchParams } from "expo-router";
import { Driver, ImportCurve } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "~/components/screen/screen";
import { LIBRARY_TABS } from "~/core/settings/settings";
import { TabChips } from "~/primitives/chip";
import { IconButton } from "~/primitives/icon-button";
import { AlbumsTab } from "./albums-tab";
import { PlaylistsTab } from "./playlists-tab";
import { TracksTab } from "./tracks-tab";

export function LibraryPage(): ReactElement {
	const { t } = useTranslation("library");
	const params = useLocalSearchParams<{ tab?: string }>();
	const selectedTab = LIBRARY_TABS.find((tab) => tab === params.tab) ?? "songs";
	return (
		<Screen
			header="large"
			title={t("title")}
			actions={
				<>
					<IconButton
						icon={ImportCurve}
						label={t("openDownloads")}
						onPress={() => router.push("/downloads")}
					/>
					<IconButton
						icon={Driver}
						label={t("openSources")}
						onPress={() => router.push("/sources")}
					/>
				</>
			}
		>
			<TabChips
				tabs={LIBRARY_TABS}
				selectedTab={selectedTab}
				getLabel={(tab) => t(`tabs.${tab}`)}
				onSelect={(tab) => router.setParams({ tab })}
			/>
			{(selectedTab === "songs" || selectedTab === "favorites") && (
				<TracksTab key={selectedTab} tab={selectedTab} />
			)}
			{selectedTab === "albums" && <AlbumsTab />}
			{selectedTab === "playlists" && <PlaylistsTab />}
		</Screen>
	);
}
