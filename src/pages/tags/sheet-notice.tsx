import { CloudCross, MicrophoneSlash, Warning2 } from "iconsax-react-nativejs";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SheetBody } from "~/components/sheets/sheet-parts";
import { StatePicture } from "~/components/states/state-picture";
import { type CatalogFailure, classifyFailure } from "~/core/enrichment/catalog-failure";
import { Button } from "~/primitives/button";
import type { IconComponent } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { useAnnouncement } from "~/primitives/use-announcement";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";

const PICTURE_SIZE = 76;

const FAILURE_ICONS: Partial<Record<CatalogFailure, IconComponent>> = {
	notConfigured: CloudCross,
	offline: CloudCross,
	unreachable: CloudCross,
	microphoneDenied: MicrophoneSlash,
	recordingFailed: MicrophoneSlash,
};

interface SheetMessageProps {
	picture: ReactNode;
	title: string;
	message: string;
	/** Buttons. */
	children: ReactNode;
}

export function SheetMessage({
	picture,
	title,
	message,
	children,
}: SheetMessageProps): ReactElement {
	useAnnouncement(title);
	return (
		<SheetBody>
			<View style={styles.picture}>{picture}</View>
			<View style={styles.texts}>
				<Text role="heading" variant="section" isCentered numberOfLines={3}>
					{title}
				</Text>
				<Text variant="callout" color="secondaryText" isCentered>
					{message}
				</Text>
			</View>
			{children}
		</SheetBody>
	);
}

export function SheetNotice({
	icon,
	...props
}: Omit<SheetMessageProps, "picture"> & { icon: IconComponent }): ReactElement {
	return <SheetMessage {...props} picture={<StatePicture icon={icon} size={PICTURE_SIZE} />} />;
}

interface FailureNoticeProps {
	error: unknown;
	onRetry: () => void;
	onClose: () => void;
}

export function FailureNotice({ error, onRetry, onClose }: FailureNoticeProps): ReactElement {
	const { t } = useTranslation(["tags", "common"]);
	const { platform } = useServices();
	const failure = classifyFailure(error);
	const isDenied = failure === "microphoneDenied";
	return (
		<SheetNotice
			icon={FAILURE_ICONS[failure] ?? Warning2}
			title={t(`failures.${failure}.title`)}
			message={t(`failures.${failure}.message`)}
		>
			{isDenied && (
				<Button
					label={t("identify.openSettings")}
					onPress={() => runAction(() => platform.permissions.openSystemSettings())}
				/>
			)}
			{failure !== "notConfigured" && (
				<Button
					label={t("common:actions.retry")}
					variant={isDenied ? "tonal" : "filled"}
					onPress={onRetry}
				/>
			)}
			{!isDenied && <Button label={t("common:actions.cancel")} variant="tonal" onPress={onClose} />}
		</SheetNotice>
	);
}

const styles = StyleSheet.create((theme) => ({
	picture: { alignItems: "center", paddingVertical: theme.space(1) },
	texts: { gap: theme.space(0.5), paddingBottom: theme.space(1) },
}));
