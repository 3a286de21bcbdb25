import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SheetBody, SheetHeader } from "~/components/sheets/sheet-parts";
import { openSheet } from "~/components/sheets/sheet-stack";
import { startQuickConnect } from "~/core/sources/media-servers/start-quick-connect";
import type { SourceConnection } from "~/core/sources/source-client";
import { i18n } from "~/i18n";
import { Button } from "~/primitives/button";
import { Skeleton } from "~/primitives/skeleton";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { useAnnouncement } from "~/primitives/use-announcement";
import { useServices } from "~/state/services";
import { describeSignInError } from "./server-form";

interface QuickConnectProps {
	address: string;
	onFinish: (connection: SourceConnection | null) => void;
}

function QuickConnect({ address, onFinish }: QuickConnectProps): ReactElement {
	const { t } = useTranslation(["sources", "common"]);
	const { platform } = useServices();
	const [code, setCode] = useState<string | null>(null);
	// Closing the sheet aborts the query's signal, which ends the polling.
	const approval = useQuery({
		queryKey: ["quickConnect", address],
		queryFn: async ({ signal }) => {
			setCode(null);
			const request = await startQuickConnect({ address, signal }, platform);
			setCode(request.code);
			return request.waitForApproval();
		},
		retry: false,
		staleTime: Number.POSITIVE_INFINITY,
		gcTime: 0,
	});
	useEffect(() => {
		if (approval.data) {
			onFinish(approval.data);
		}
	}, [approval.data, onFinish]);
	const errorMessage = approval.isError
		? describeSignInError(approval.error, "jellyfin")
		: undefined;
	useAnnouncement(errorMessage);

	return (
		<>
			<SheetHeader title={t("quickConnect.title")} subtitle={t("quickConnect.instructions")} />
			<SheetBody>
				{approval.isError ? (
					<>
						<Text role="alert" color="error" isCentered style={styles.message}>
							{errorMessage}
						</Text>
						<Button label={t("quickConnect.newCode")} onPress={() => approval.refetch()} />
					</>
				) : (
					<View style={styles.codeBox}>
						{code === null ? (
							<Skeleton width={180} height={40} />
						) : (
							<Text selectable variant="screenTitle" isTabular style={styles.code}>
								{code}
							</Text>
						)}
						<View style={styles.waiting}>
							<Spinner />
							<Text variant="secondary" style={styles.waitingText}>
								{t("quickConnect.waiting")}
							</Text>
						</View>
					</View>
				)}
				<Button variant="tonal" label={t("common:actions.cancel")} onPress={() => onFinish(null)} />
			</SheetBody>
		</>
	);
}

/** Shows a Jellyfin code until it is approved. Resolves to null when the user cancels. */
export function requestQuickConnect(address: string): Promise<SourceConnection | null> {
	return new Promise((resolve) => {
		openSheet(
			i18n.t("sources:quickConnect.title"),
			(close) => (
				<QuickConnect
					address={address}
					onFinish={(connection) => {
						resolve(connection);
						close();
					}}
				/>
			),
			{ isPersistent: true, onClose: () => resolve(null) },
		);
	});
}

const styles = StyleSheet.create((theme) => ({
	codeBox: {
		alignItems: "center",
		gap: theme.space(1.5),
		paddingVertical: theme.space(3),
		paddingHorizontal: theme.space(1),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.tonal,
	},
	code: { letterSpacing: 8, paddingLeft: 8 },
	waiting: { flexDirection: "row", alignItems: "center", gap: theme.space(1) },
	waitingText: { flexShrink: 1 },
	message: { paddingVertical: theme.space(2) },
}));
