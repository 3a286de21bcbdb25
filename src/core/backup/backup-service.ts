import type { AccountService } from "../account/account-service";
import { hasApiErrorCode } from "../api/api-client";
import type { Platform } from "../platform";
import { ObservableValue } from "../utilities/observable-value";
import { createStoredValue } from "../utilities/stored-value";
import { BackupApi, type BackupMeta, backupMetaSchema } from "./backup-api";
import { parseBackupDocument } from "./backup-document";
import { BackupError } from "./backup-error";
import {
	createBackupDocument,
	type DocumentDependencies,
	serializeBackupDocument,
} from "./create-backup-document";
import { type RestoreDependencies, restoreBackupDocument } from "./restore-backup-document";
import { isRestoreComplete, type RestoreReport } from "./restore-report";

export type BackupOperation = "backUp" | "restore";

/** With "needsConfirmation", `meta` describes the backup that would be replaced. */
export interface BackupResult {
	status: "saved" | "needsConfirmation";
	meta: BackupMeta;
}

export type BackupDependencies = DocumentDependencies &
	RestoreDependencies & {
		platform: Pick<Platform, "keyValueStore" | "clock">;
		account: AccountService;
	};

/** The time tells apart equal versions of two accounts, or of a deleted and recreated one. */
function isSameBackup(left: BackupMeta, right: BackupMeta | null): boolean {
	return left.version === right?.version && left.lastBackupAt === right.lastBackupAt;
}

export class BackupService {
	/** The account's backup when the server was last asked, or null without one. */
	readonly latestBackup: ObservableValue<BackupMeta | null>;
	readonly operation = new ObservableValue<BackupOperation | null>(null);
	readonly restoreReport = new ObservableValue<RestoreReport | null>(null);
	/** The backup that this phone wrote or completely restored, and so may replace unasked. */
	private readonly syncedBackup: ObservableValue<BackupMeta | null>;
	private readonly api: BackupApi;
	private abortController: AbortController | null = null;

	constructor(private readonly dependencies: BackupDependencies) {
		const { platform, account } = dependencies;
		const metaSchema = backupMetaSchema.nullable();
		this.latestBackup = createStoredValue(platform.keyValueStore, "latestBackup", metaSchema, null);
		this.syncedBackup = createStoredValue(platform.keyValueStore, "syncedBackup", metaSchema, null);
		this.api = new BackupApi(account, platform.clock);
		account.email.subscribe(() => {
			this.cancel();
			this.latestBackup.set(null);
			this.restoreReport.set(null);
		});
	}

	async fetchLatestBackup(signal?: AbortSignal): Promise<BackupMeta | null> {
		const meta = await this.api.getMeta(signal);
		this.latestBackup.set(meta);
		return meta;
	}

	/** `confirmedBackup` is the backup that the user has agreed to replace. */
	backUp(confirmedBackup: BackupMeta | null = null): Promise<BackupResult> {
		return this.runOperation("backUp", async (signal) => {
			const latest = await this.fetchLatestBackup(signal);
			const replaceableBackups = [this.syncedBackup.get(), confirmedBackup];
			if (latest && !replaceableBackups.some((meta) => isSameBackup(latest, meta))) {
				return { status: "needsConfirmation", meta: latest };
			}
			return this.uploadBackup(latest?.version ?? 0, signal);
		});
	}

	restore(): Promise<RestoreReport> {
		return this.runOperation("restore", async (signal) => {
			// Should a newer backup arrive in between, this phone asks before it replaces that one.
			const meta = await this.fetchLatestBackup(signal);
			if (!meta) {
				throw new BackupError("notFound", "The account has no backup to restore.");
			}
			const document = parseBackupDocument(await this.api.download(meta, signal));
			const report = await restoreBackupDocument(this.dependencies, document, signal);
			if (isRestoreComplete(report)) {
				this.syncedBackup.set(meta);
			}
			this.restoreReport.set(report);
			return report;
		});
	}

	/** The running operation rejects with CancelledError. */
	cancel(): void {
		this.abortController?.abort();
	}

	private async uploadBackup(expectedVersion: number, signal: AbortSignal): Promise<BackupResult> {
		const backup = serializeBackupDocument(await createBackupDocument(this.dependencies, signal));
		try {
			const meta = await this.api.upload(backup, expectedVersion, signal);
			this.syncedBackup.set(meta);
			this.latestBackup.set(meta);
			return { status: "saved", meta };
		} catch (error) {
			const newerBackup =
				hasApiErrorCode(error, "BACKUP_VERSION_CONFLICT") && (await this.fetchLatestBackup(signal));
			if (!newerBackup) {
				throw error;
			}
			return { status: "needsConfirmation", meta: newerBackup };
		}
	}

	private async runOperation<Result>(
		operation: BackupOperation,
		work: (signal: AbortSignal) => Promise<Result>,
	): Promise<Result> {
		if (this.abortController) {
			throw new BackupError(
				"busy",
				`"${operation}" cannot start during "${this.operation.get()}".`,
			);
		}
		this.abortController = new AbortController();
		this.operation.set(operation);
		try {
			return await work(this.abortController.signal);
		} finally {
			this.abortController = null;
			this.operation.set(null);
		}
	}
}
