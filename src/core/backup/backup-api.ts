import { z } from "zod";
import { ApiError, type ApiSchemas, hasApiErrorCode } from "../api/api-client";
import type { AccountApi } from "../platform/billing";
import type { Clock } from "../platform/device";
import { sleep } from "../utilities/async";

const RETRY_DELAYS_MS = [1000, 2000, 4000];
const BASE_TIMEOUT_MS = 10_000;
/** About 400 kbit/s. */
const MIN_BYTES_PER_MS = 50;

export const backupMetaSchema = z.object({
	lastBackupAt: z.number(),
	version: z.number(),
	sizeBytes: z.number(),
});

export type BackupMeta = z.infer<typeof backupMetaSchema>;

export interface SerializedBackup {
	text: string;
	sizeBytes: number;
}

function isTransient(error: unknown): boolean {
	return error instanceof ApiError && (error.rejection === null || error.rejection.status >= 500);
}

/** The timeout covers the whole transfer, so it grows with the document. */
function getTransferTimeoutMs(sizeBytes: number): number {
	return BASE_TIMEOUT_MS + Math.floor(sizeBytes / MIN_BYTES_PER_MS);
}

function parseMeta(meta: ApiSchemas["BackupMetaDto"]): BackupMeta {
	return backupMetaSchema.parse({ ...meta, lastBackupAt: Date.parse(meta.lastBackupAt) });
}

export class BackupApi {
	constructor(
		private readonly accountApi: AccountApi,
		private readonly clock: Clock,
	) {}

	/** Returns null when the account has no backup. */
	async getMeta(signal?: AbortSignal): Promise<BackupMeta | null> {
		try {
			const { data } = await this.accountApi.send<ApiSchemas["BackupMetaDto"]>({
				url: "/backup/meta",
				signal,
			});
			return parseMeta(data);
		} catch (error) {
			if (hasApiErrorCode(error, "BACKUP_NOT_FOUND")) {
				return null;
			}
			throw error;
		}
	}

	/** The result is not validated. */
	async download({ sizeBytes }: BackupMeta, signal: AbortSignal): Promise<unknown> {
		const timeout = getTransferTimeoutMs(sizeBytes);
		return (await this.accountApi.send({ url: "/backup", timeout, signal })).data;
	}

	/** Each retry sends the same bytes, by which the server recognizes an upload that it stored. */
	async upload(
		backup: SerializedBackup,
		expectedVersion: number,
		signal: AbortSignal,
	): Promise<BackupMeta> {
		for (const delayMs of RETRY_DELAYS_MS) {
			try {
				return await this.putDocument(backup, expectedVersion, signal);
			} catch (error) {
				if (!isTransient(error)) {
					throw error;
				}
			}
			await sleep(this.clock, delayMs, signal);
		}
		return this.putDocument(backup, expectedVersion, signal);
	}

	private async putDocument(
		backup: SerializedBackup,
		expectedVersion: number,
		signal: AbortSignal,
	): Promise<BackupMeta> {
		const { data } = await this.accountApi.send<ApiSchemas["BackupMetaDto"]>({
			method: "PUT",
			url: "/backup",
			headers: { "Content-Type": "application/json", "If-Match": `"${expectedVersion}"` },
			data: backup.text,
			// The default transform would parse the whole text again.
			transformRequest: [],
			timeout: getTransferTimeoutMs(backup.sizeBytes),
			signal,
		});
		return parseMeta(data);
	}
}
