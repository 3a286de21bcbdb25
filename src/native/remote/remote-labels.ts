import type { RemoteLabels } from "~/core/remote-control/remote-labels";
import { i18n } from "~/i18n";
import type remoteTranslations from "../../../translations/en/remote.json";

/** A translation separates its phrases with "|": lowercase, without accents, the longer first. */
function listPhrases(key: keyof typeof remoteTranslations.vocabulary): string[] {
	return i18n.t(`remote:vocabulary.${key}`).split("|");
}

export function createRemoteLabels(): RemoteLabels {
	return {
		shuffle: i18n.t("actions.shuffle"),
		nothingPlaying: i18n.t("remote:nothingPlaying"),
		nothingPlayingHint: i18n.t("remote:nothingPlayingHint"),
		unknownArtist: i18n.t("unknownArtist"),
		vocabulary: {
			prefixes: listPhrases("prefixes"),
			suffixes: listPhrases("suffixes"),
			stopWords: listPhrases("stopWords"),
			shuffle: listPhrases("shuffle"),
			artistSeparators: listPhrases("artistSeparators"),
			anyMusic: listPhrases("anyMusic"),
			favorites: listPhrases("favorites"),
			downloads: listPhrases("downloads"),
			kinds: {
				playlist: listPhrases("playlist"),
				artist: listPhrases("artist"),
				song: listPhrases("song"),
				album: listPhrases("album"),
				station: listPhrases("station"),
			},
		},
		getListTitle: (name) => i18n.t(`remote:lists.${name}`),
		formatSongCount: (count) => i18n.t("songCount", { count }),
		formatRange: (firstNumber, lastNumber) => i18n.t("remote:range", { firstNumber, lastNumber }),
		formatError: (code, query) => i18n.t(`remote:errors.${code}`, { query }),
	};
}
