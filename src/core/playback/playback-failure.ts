import { type FailureCause, getFailureCause } from "../downloads/transfer-error";
import { SourceError } from "../sources/source-error";

/** "unplayable" is content that arrived but could not be decoded. */
export type PlaybackFailureCause =
	"offline" | "unauthorized" | "unreachable" | "notFound" | "storageFull" | "unplayable";

const CAUSE_BY_TRANSFER_CAUSE: Record<FailureCause, PlaybackFailureCause> = {
	unauthorized: "unauthorized",
	notFound: "notFound",
	storageFull: "storageFull",
	unreachable: "unreachable",
	rateLimited: "unreachable",
	incomplete: "unreachable",
	invalidResponse: "unplayable",
	notAudio: "unplayable",
	unexpected: "unplayable",
};

export function getPlaybackFailureCause(error: unknown, isOnline: boolean): PlaybackFailureCause {
	const isTransient = error instanceof SourceError && error.details.isTransient;
	const cause = isTransient ? "unreachable" : CAUSE_BY_TRANSFER_CAUSE[getFailureCause(error)];
	return cause === "unreachable" && !isOnline ? "offline" : cause;
}
