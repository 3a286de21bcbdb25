import type { ReactElement } from "react";
import { CoverImage } from "~/components/cover/cover";
import type { CatalogMatch } from "~/core/enrichment/catalog-match";
import { i18n } from "~/i18n";
import { joinDetails } from "~/state/format";

interface MatchCoverProps {
	match: CatalogMatch;
	size?: number;
	hasShadow?: boolean;
}

export function MatchCover({ match, ...props }: MatchCoverProps): ReactElement {
	const { cover, album, title } = match;
	return (
		<CoverImage
			{...props}
			uri={cover && `data:${cover.mimeType};base64,${cover.base64}`}
			fallbackKey={album ?? title}
		/>
	);
}

/** The artist has a line of its own. */
export function describeMatch({ artist, album, year, lyrics }: CatalogMatch): string {
	const details = joinDetails(album, year, lyrics !== null && i18n.t("tags:match.includesLyrics"));
	return `${artist}\n${details}`.trim();
}
