import { router } from "expo-router";
import { Add, Cd, Heart, ImportCurve } from "iconsax-react-nativejs";
import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/states/empty-state";
import { isOfflineOnlyAtom } from "~/state/library";

export function LibraryEmptyState({
	tab,
}: {
	tab: "songs" | "albums" | "favorites";
}): ReactElement {
	const { t } = useTranslation("library");
	const [isOfflineOnly, setIsOfflineOnly] = useAtom(isOfflineOnlyAtom);
	const addMusic = {
		label: t("empty.library.action"),
		icon: Add,
		onPress: () => router.push("/sources"),
	};
	const states = {
		library: { action: addMusic },
		albums: { icon: Cd, action: addMusic },
		favorites: {
			icon: Heart,
			action: {
				label: t("empty.favorites.action"),
				onPress: () => router.setParams({ tab: "songs" }),
			},
		},
		downloaded: {
			icon: ImportCurve,
			action: { label: t("empty.downloaded.action"), onPress: () => setIsOfflineOnly(false) },
		},
	};
	const unfilteredName = tab === "songs" ? "library" : tab;
	const name = isOfflineOnly ? "downloaded" : unfilteredName;
	return (
		<EmptyState
			isInline
			title={t(`empty.${name}.title`)}
			message={t(`empty.${name}.message`)}
			{...states[name]}
		/>
	);
}
