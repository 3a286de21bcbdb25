import "intl-pluralrules";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import backup from "./en/backup.json";
import common from "./en/common.json";
import downloads from "./en/downloads.json";
import library from "./en/library.json";
import lyrics from "./en/lyrics.json";
import onboarding from "./en/onboarding.json";
import player from "./en/player.json";
import playlists from "./en/playlists.json";
import radio from "./en/radio.json";
import remote from "./en/remote.json";
import samples from "./en/samples.json";
import search from "./en/search.json";
import settings from "./en/settings.json";
import sources from "./en/sources.json";
import tags from "./en/tags.json";

const en = {
	backup,
	common,
	downloads,
	library,
	lyrics,
	onboarding,
	player,
	playlists,
	radio,
	remote,
	samples,
	search,
	settings,
	sources,
	tags,
};

declare module "i18next" {
	interface CustomTypeOptions {
		defaultNS: "common";
		resources: typeof en;
	}
}

i18next.use(initReactI18next).init({
	lng: "en",
	resources: { en },
	defaultNS: "common",
	// The car and widgets translate before any screen mounts.
	initAsync: false,
	// Strings go to native text views, which do not interpret markup.
	interpolation: { escapeValue: false },
});

export const i18n = i18next;
