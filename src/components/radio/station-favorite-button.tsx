import { Heart } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Station } from "~/core/radio/station";
import { IconButton, type IconButtonProps } from "~/primitives/icon-button";
import { useStationFavorite } from "~/state/radio";

interface StationFavoriteButtonProps
	extends Pick<IconButtonProps, "size" | "color" | "style" | "onPress"> {
	station: Station;
}

/** Toggles the favorite, unless `onPress` replaces that action. */
export function StationFavoriteButton({
	station,
	onPress,
	...props
}: StationFavoriteButtonProps): ReactElement {
	const { t } = useTranslation("radio");
	const { isFavorite, toggleFavorite } = useStationFavorite(station);
	return (
		<IconButton
			icon={Heart}
			size={22}
			color={isFavorite ? "text" : "secondaryText"}
			isFilled={isFavorite}
			label={t(isFavorite ? "favorites.remove" : "favorites.add", { name: station.name })}
			onPress={onPress ?? toggleFavorite}
			{...props}
		/>
	);
}
