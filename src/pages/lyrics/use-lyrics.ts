import { type UseQueryResult, useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ApiError } from "~/core/api/api-client";
import { fetchOnlineLyrics } from "~/core/lyrics/fetch-online-lyrics";
import type { Lyrics } from "~/core/models/lyrics";
import type { Track } from "~/core/models/track";
import { showToast } from "~/primitives/toast";
import { useServices } from "~/state/services";
import { useDataQuery } from "~/state/use-data-query";

export type FetchProblem = "notFound" | "offline" | "failed" | "notConfigured";

const MESSAGE_KEY_BY_PRIORITY_ORIGIN = {
	online: "fetch.saved",
	user: "fetch.overriddenByUser",
	file: "fetch.overriddenByFile",
} as const;

export function useLyrics(track: Track): UseQueryResult<Lyrics | null> {
	const { lyrics } = useServices();
	// A rescan changes the file's lyrics and a connection makes the source's available, without an
	// event on the topic, so each mount reads again.
	return useDataQuery(["lyrics"], ["lyrics", track.id], () => lyrics.getLyrics(track), {
		staleTime: 0,
	});
}

function getFetchProblem(error: unknown): FetchProblem {
	const reason = error instanceof ApiError ? error.reason : null;
	return reason === "offline" || reason === "notConfigured" ? reason : "failed";
}

export interface OnlineLyricsFetch {
	start: () => void;
	isPending: boolean;
	/** Why the last attempt saved nothing. */
	problem: FetchProblem | null;
}

/** With lyrics on screen, the outcome is a toast. Without, the screen shows `problem` itself. */
export function useOnlineLyricsFetch(track: Track, hasLyrics: boolean): OnlineLyricsFetch {
	const { t } = useTranslation("lyrics");
	const services = useServices();
	const mutation = useMutation({
		mutationFn: async (): Promise<FetchProblem | null> => {
			const origin = await fetchOnlineLyrics(services, track);
			if (origin === null) {
				return "notFound";
			}
			showToast(t(MESSAGE_KEY_BY_PRIORITY_ORIGIN[origin]));
			return null;
		},
		onSettled: (result, error) => {
			const problem = error ? getFetchProblem(error) : result;
			if (problem && hasLyrics) {
				showToast(t(`fetch.${problem}.title`), { isError: true });
			}
		},
	});
	return {
		start: () => mutation.mutate(),
		isPending: mutation.isPending,
		problem: mutation.error ? getFetchProblem(mutation.error) : (mutation.data ?? null),
	};
}
