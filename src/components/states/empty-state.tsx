import { CloudCross, Warning2 } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button, type ButtonProps } from "~/primitives/button";
import type { IconComponent } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { useKeyboardHeight } from "~/primitives/use-keyboard-height";
import { useListPadding } from "~/state/layout";
import { describeError } from "~/state/run-action";
import { useIsShortWindow } from "~/theme/use-is-short-window";
import { StatePicture } from "./state-picture";

interface PlacementProps {
	/** Set inside a list or ScrollScreen. Otherwise the state fills the screen and scrolls itself. */
	isInline?: boolean;
}

interface EmptyStateProps extends PlacementProps {
	title: string;
	message?: string;
	icon?: IconComponent;
	action?: ButtonProps;
}

export function EmptyState({
	title,
	message,
	icon,
	action,
	isInline = false,
}: EmptyStateProps): ReactElement {
	// A search shows its state while the keyboard is open.
	const paddingBottom = Math.max(useListPadding().paddingBottom, useKeyboardHeight());
	const isWindowShort = useIsShortWindow();
	const content = (
		<View style={styles.content(isWindowShort)}>
			<StatePicture icon={icon} size={isWindowShort ? 76 : 120} />
			<View style={styles.texts}>
				<Text role="heading" variant={isWindowShort ? "section" : "resourceTitle"} isCentered>
					{title}
				</Text>
				{message !== undefined && (
					<Text variant={isWindowShort ? "callout" : "body"} color="secondaryText" isCentered>
						{message}
					</Text>
				)}
			</View>
			{action && <Button {...action} />}
		</View>
	);
	return isInline ? (
		content
	) : (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			contentContainerStyle={{ flexGrow: 1, paddingBottom }}
		>
			{content}
		</ScrollView>
	);
}

interface ErrorStateProps extends PlacementProps {
	error?: unknown;
	title?: string;
	/** Replaces the description of `error`. */
	message?: string;
	onRetry: () => void;
}

export function ErrorState({
	error,
	title,
	message,
	onRetry,
	isInline,
}: ErrorStateProps): ReactElement {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={Warning2}
			title={title ?? t("errors.title")}
			message={message ?? describeError(error)}
			action={{ label: t("actions.retry"), onPress: () => onRetry() }}
			isInline={isInline}
		/>
	);
}

interface OfflineStateProps extends PlacementProps {
	message?: string;
	onRetry?: () => void;
}

export function OfflineState({ message, onRetry, isInline }: OfflineStateProps): ReactElement {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={CloudCross}
			title={t("offline.title")}
			message={message ?? t("offline.message")}
			action={onRetry && { label: t("actions.retry"), onPress: () => onRetry() }}
			isInline={isInline}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	content: (isWindowShort: boolean) => ({
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: theme.space(isWindowShort ? 2 : 3.5),
		paddingHorizontal: theme.space(3),
		paddingVertical: theme.space(isWindowShort ? 2 : 8),
	}),
	texts: { maxWidth: 340, gap: theme.space(1) },
}));
