import { ArrowCircleDown, Shuffle } from "iconsax-react-nativejs";
import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListToolbar, ToolbarButton } from "~/components/library/list-toolbar";
import { IconButton } from "~/primitives/icon-button";
import { useSetting } from "~/state/device";
import { isOfflineOnlyAtom } from "~/state/library";
import { useServices } from "~/state/services";
import { createListCollection, playCollection } from "~/state/track-collection";
import { LibraryBanners } from "./library-banners";
import { SortButton } from "./sort-button";

interface LibraryListHeaderProps {
	tab: "songs" | "albums" | "favorites";
	itemCount: number | undefined;
}

export function LibraryListHeader({ tab, itemCount }: LibraryListHeaderProps): ReactElement {
	const { t } = useTranslation(["library", "common"]);
	const services = useServices();
	const [isOfflineOnly, setIsOfflineOnly] = useAtom(isOfflineOnlyAtom);
	const kind = tab === "albums" ? "songs" : tab;
	const sort = useSetting("tabSorts")[kind];
	const countKey = tab === "albums" ? "common:albumCount" : "common:songCount";
	return (
		<>
			<LibraryBanners />
			{(itemCount !== 0 || isOfflineOnly) && (
				<ListToolbar
					summary={itemCount === undefined ? undefined : t(countKey, { count: itemCount })}
				>
					<ToolbarButton
						role="checkbox"
						aria-checked={isOfflineOnly}
						icon={ArrowCircleDown}
						isFilled={isOfflineOnly}
						color={isOfflineOnly ? "accent" : "text"}
						label={t("downloadedFilter")}
						onPress={() => setIsOfflineOnly(!isOfflineOnly)}
					/>
					<SortButton tab={tab} />
					<IconButton
						icon={Shuffle}
						size={20}
						fill="tonal"
						label={t("shuffleAll")}
						isDisabled={itemCount === 0}
						onPress={() =>
							playCollection(
								services,
								createListCollection(services, { kind, sort, isOfflineOnly }),
								true,
							)
						}
					/>
				</ListToolbar>
			)}
		</>
	);
}
