import { router } from "expo-router";
import { Add, VideoVertical } from "iconsax-react-nativejs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SquareSlot } from "~/components/player/square-slot";
import { Screen } from "~/components/screen/screen";
import { EmptyState, OfflineState } from "~/components/states/empty-state";
import { PlayGlyph } from "~/primitives/glyphs";
import { Skeleton } from "~/primitives/skeleton";
import { useIsOnline } from "~/state/device";
import { useListPadding } from "~/state/layout";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { useObservable } from "~/state/use-observable";
import { SampleFeed } from "./sample-feed";
import { useSamplesSession } from "./use-samples-session";

export function SamplesPage(): ReactElement {
	const { t } = useTranslation("samples");
	const state = useObservable(useServices().samples.state);
	useSamplesSession();
	if (state.clips.length > 0) {
		return <SampleFeed {...state} />;
	}
	return (
		<Screen title={t("title")} header="large">
			{state.status === "ready" ? <NoSamples /> : <SampleSkeleton />}
		</Screen>
	);
}

function NoSamples(): ReactElement {
	const { t } = useTranslation("samples");
	const { samples } = useServices();
	const isOnline = useIsOnline();
	const [wasDrawnOffline] = useState(!isOnline);
	const openFeed = (): Promise<void> => runAction(() => samples.open());
	if (!isOnline) {
		return <OfflineState message={t("offlineMessage")} onRetry={openFeed} />;
	}
	// The feed waits for a tap, because a connection can return while the phone is locked.
	return wasDrawnOffline ? (
		<EmptyState
			icon={VideoVertical}
			title={t("reconnected.title")}
			message={t("reconnected.message")}
			action={{ label: t("reconnected.action"), icon: PlayGlyph, onPress: openFeed }}
		/>
	) : (
		<EmptyState
			icon={VideoVertical}
			title={t("empty.title")}
			message={t("empty.message")}
			action={{ label: t("empty.action"), icon: Add, onPress: () => router.push("/sources") }}
		/>
	);
}

function SampleSkeleton(): ReactElement {
	const { t } = useTranslation();
	return (
		<View
			accessible
			role="progressbar"
			aria-label={t("loading")}
			style={[styles.skeleton, useListPadding()]}
		>
			<SquareSlot>{(size) => <Skeleton width={size} radius={18} />}</SquareSlot>
			<Skeleton width="60%" height={24} />
			<Skeleton width="40%" height={16} />
			<Skeleton width="100%" height={48} radius={24} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	skeleton: { flex: 1, gap: theme.space(2), paddingHorizontal: theme.space(3) },
}));
