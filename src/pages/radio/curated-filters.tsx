import { getEmojiFlag, type TCountryCode } from "countries-list";
import { Global } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { showOptionSheet } from "~/components/sheets/option-sheet";
import type { StationFilter } from "~/core/radio/curated-stations";
import { CURATED_CATEGORIES } from "~/core/radio/station";
import { Chip, ChipRow } from "~/primitives/chip";
import { Text } from "~/primitives/text";
import { getCountryName } from "~/state/radio";
import { useServices } from "~/state/services";

export interface CuratedFiltersProps {
	filter: StationFilter;
	onChange: (filter: StationFilter) => void;
}

export function CuratedFilters({ filter, onChange }: CuratedFiltersProps): ReactElement {
	const { t } = useTranslation("radio");
	const { radio } = useServices();

	const showCountrySheet = (): void => {
		const countryOptions = [...new Set(radio.listCurated().map(({ country }) => country))]
			.map((country) => ({
				value: country,
				label: getCountryName(country),
				leading: <CountryFlag countryCode={country} />,
				description: t("stationCount", { count: radio.listCurated({ country }).length }),
			}))
			.sort((left, right) => left.label.localeCompare(right.label));
		showOptionSheet<string | null>({
			title: t("curated.country"),
			options: [{ value: null, label: t("curated.allCountries"), icon: Global }, ...countryOptions],
			selectedValue: filter.country ?? null,
			// A country has only a few stations, and the sheet promised all of them.
			onSelect: (country) => onChange({ country, category: country ? null : filter.category }),
		});
	};

	return (
		<ChipRow>
			{CURATED_CATEGORIES.map((category) => (
				<Chip
					key={category}
					variant="filter"
					label={t(`categories.${category}`)}
					isSelected={category === filter.category}
					onPress={() =>
						onChange({ ...filter, category: category === filter.category ? null : category })
					}
				/>
			))}
			<Chip
				variant="menu"
				icon={Global}
				label={filter.country ? getCountryName(filter.country) : t("curated.allCountries")}
				isSelected={Boolean(filter.country)}
				onPress={showCountrySheet}
			/>
		</ChipRow>
	);
}

function CountryFlag({ countryCode }: { countryCode: string }): ReactElement {
	return (
		<Text aria-hidden allowFontScaling={false} isCentered style={styles.flag}>
			{getEmojiFlag(countryCode as TCountryCode)}
		</Text>
	);
}

const styles = StyleSheet.create({ flag: { minWidth: 24 } });
