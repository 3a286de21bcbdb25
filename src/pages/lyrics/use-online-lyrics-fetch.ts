import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ApiError } from "~/core/api/api-client";
import { fetchOnlineLyrics } from "~/core/lyrics/fetch-online-lyrics";
import type { Track } from "~/core/models/track";
import { showToast } from "~/primitives/toast";
import { useServices } from "~/state/services";

export type FetchProblem = "notFound" | "offline" | "unreachable" | "failed" | "notConfigured";

const PROBLEM_BY_API_ERROR_REASON = {
	notConfigured: "notConfigured",
	offline: "offline",
	unreachable: "unreachable",
	timeout: "unreachable",
	rejected: "failed",
} as const;

const MESSAGE_KEY_BY_PRIORITY_ORIGIN = {
	online: "fetch.saved",
	user: "fetch.overriddenByUser",
	file: "fetch.overriddenByFile",
} as const;

function getFetchProblem(error: unknown): FetchProblem {
	return error instanceof ApiError ? PROBLEM_BY_API_ERROR_REASON[error.reason] : "failed";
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
