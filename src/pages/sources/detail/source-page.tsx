import { router } from "expo-router";
import {
	CloudCross,
	Edit2,
	Folder2,
	FolderAdd,
	Trash,
	User,
	Warning2,
} from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, OfflineBanner } from "~/components/banner";
import { Card } from "~/components/card";
import { Screen, ScrollScreen } from "~/components/screen/screen";
import { SectionHeader } from "~/components/section-header";
import { SettingRow } from "~/components/setting-row";
import { getDirectoriesHref } from "~/components/sources/connect-source";
import { GrantAccessBanner, ReconnectBanner } from "~/components/sources/source-banners";
import { NotFoundState } from "~/components/states/not-found-state";
import type { ScanDirectory, Source } from "~/core/models/source";
import { i18n } from "~/i18n";
import { useIsOnline } from "~/state/device";
import { formatSourceName } from "~/state/format";
import { runAction } from "~/state/run-action";
import { useServices } from "~/state/services";
import { useRouteSource } from "../use-route-source";
import { useScanDirectories } from "../use-scan-directories";
import { ScanCard } from "./scan-card";
import { showRemoveSheet, showRenameSheet } from "./source-sheets";

const MAX_NAMED_DIRECTORY_COUNT = 5;

function joinNames(directories: ScanDirectory[]): string {
	const names = directories.slice(0, MAX_NAMED_DIRECTORY_COUNT).map(({ name }) => name);
	return names.join(", ") + (directories.length > names.length ? "…" : "");
}

function describeChoices(choices: ScanDirectory[]): string {
	const included = joinNames(choices.filter((choice) => choice.isIncluded));
	const excluded = joinNames(choices.filter((choice) => !choice.isIncluded));
	if (included === "") {
		return i18n.t("sources:detail.noDirectories");
	}
	return excluded === "" ? included : i18n.t("sources:detail.except", { included, excluded });
}

function ProblemBanner({ source }: { source: Source }): ReactElement | null {
	const { t } = useTranslation("sources");
	const isOnline = useIsOnline();
	if (source.hasScanError) {
		return <Banner tone="warning" icon={Warning2} message={t("banners.scanFailed")} />;
	}
	if (source.kind === "local") {
		return <GrantAccessBanner />;
	}
	if (!isOnline) {
		return <OfflineBanner />;
	}
	if (source.status === "unreachable") {
		const message = t("banners.unreachable", { name: source.displayName });
		return <Banner tone="warning" icon={CloudCross} message={message} />;
	}
	return source.status === "needsAuth" ? <ReconnectBanner source={source} /> : null;
}

function SourceDetails({ source }: { source: Source }): ReactElement {
	const { t } = useTranslation("sources");
	const services = useServices();
	const choices = useScanDirectories(source.id).data;
	return (
		<ScrollScreen title={formatSourceName(source)}>
			<ProblemBanner source={source} />
			<ScanCard source={source} />
			<SectionHeader title={t("detail.directories")} />
			<Card>
				<SettingRow
					icon={Folder2}
					title={t("detail.chooseDirectories")}
					subtitle={choices && describeChoices(choices)}
					onPress={() => router.push(getDirectoriesHref(source.id))}
				/>
				{source.kind === "local" && (
					<SettingRow
						icon={FolderAdd}
						title={t("detail.pickDirectory")}
						subtitle={t("detail.pickDirectoryHint")}
						onPress={() => runAction(() => services.localLibrary.pickDirectory())}
					/>
				)}
			</Card>
			{source.kind !== "local" && (
				<>
					<SectionHeader title={t("detail.source")} />
					<Card>
						{source.username !== null && (
							<SettingRow
								icon={User}
								title={source.username}
								subtitle={source.baseUrl ?? undefined}
							/>
						)}
						<SettingRow
							icon={Edit2}
							title={t("detail.rename")}
							trailing={null}
							onPress={() => showRenameSheet(services, source)}
						/>
						<SettingRow
							icon={Trash}
							title={t("detail.remove")}
							isDestructive
							trailing={null}
							onPress={() => runAction(() => showRemoveSheet(services, source))}
						/>
					</Card>
				</>
			)}
		</ScrollScreen>
	);
}

export function SourcePage(): ReactElement {
	const source = useRouteSource();
	return source ? (
		<SourceDetails source={source} />
	) : (
		<Screen>
			<NotFoundState />
		</Screen>
	);
}
