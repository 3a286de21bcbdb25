import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Station } from "~/core/radio/station";
import { joinDetails } from "~/state/format";
import { getCountryName, useStationPlayback } from "~/state/radio";
import { ListRow } from "../list-row";
import { createStationLabel, StationActivityIcon } from "./station-activity";
import { StationArtwork } from "./station-artwork";

interface StationRowProps {
	station: Station;
	/** The list that next and previous step through. */
	stations: readonly Station[];
	trailing: ReactNode;
}

export function StationRow({ station, stations, trailing }: StationRowProps): ReactElement {
	const { t } = useTranslation("radio");
	const { current, togglePlayback } = useStationPlayback(station, stations);
	const problem = current?.problem;
	const category = station.category === "other" ? null : t(`categories.${station.category}`);
	const details = joinDetails(getCountryName(station.country), category) || t("station");
	const subtitle = problem ? t(`problems.${problem}`) : details;
	return (
		<ListRow
			aria-label={createStationLabel(station, subtitle, current)}
			title={station.name}
			subtitle={subtitle}
			subtitleColor={problem ? "error" : undefined}
			isActive={current !== null && !problem}
			subtitleIcon={
				current &&
				current.status !== "paused" && (
					<StationActivityIcon isBuffering={current.status === "buffering"} />
				)
			}
			leading={<StationArtwork station={station} />}
			trailing={trailing}
			onPress={togglePlayback}
		/>
	);
}
