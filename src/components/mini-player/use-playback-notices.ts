import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "~/primitives/toast";
import { useServices } from "~/state/services";

/** Shows a toast for each track that cannot play. */
export function usePlaybackNotices(): void {
	const { t } = useTranslation("player");
	const { playback } = useServices();
	useEffect(
		() =>
			playback.notice.subscribe((notice) => {
				if (notice) {
					const cause = t(`notices.causes.${notice.cause}`);
					const message = t(`notices.${notice.code}`, { title: notice.track.title, cause });
					showToast(message, { isError: true });
				}
			}),
		[playback, t],
	);
}
