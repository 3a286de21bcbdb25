import { Injectable } from "@nestjs/common";
import { EntitlementService } from "../entitlement/entitlement.service.js";
import type { JsonBody } from "../http/read-json-body.js";
import { BackupNotFoundException, BackupVersionConflictException } from "./backup.exceptions.js";
import { BackupRepository, type StoredBackup } from "./backup.repository.js";
import { validateBackupDocument } from "./backup-document.validator.js";
import type { BackupMetaDto } from "./backup-meta.dto.js";

@Injectable()
export class BackupService {
	constructor(
		private readonly backups: BackupRepository,
		private readonly entitlements: EntitlementService,
	) {}

	/**
	 * Replaces the backup if it has `expectedVersion`, where 0 means that none exists.
	 * `readBody` is deferred so that only a subscriber's upload is ever buffered.
	 */
	async saveBackup(
		accountId: string,
		expectedVersion: number,
		readBody: () => Promise<JsonBody>,
	): Promise<BackupMetaDto> {
		await this.entitlements.assertCanBackUp(accountId);
		const { text, value } = await readBody();
		validateBackupDocument(value);
		const savedMeta =
			expectedVersion === 0
				? await this.backups.insert(accountId, text)
				: await this.backups.update(accountId, text, expectedVersion);
		// A retry whose first attempt was stored, but whose response was lost, is not a conflict.
		const meta = savedMeta ?? (await this.backups.findMetaOfDocument(accountId, text));
		if (!meta) {
			throw new BackupVersionConflictException(expectedVersion);
		}
		return meta;
	}

	async getBackup(accountId: string): Promise<StoredBackup> {
		await this.entitlements.assertCanRestore(accountId);
		return requireBackup(await this.backups.find(accountId));
	}

	async getBackupMeta(accountId: string): Promise<BackupMetaDto> {
		await this.entitlements.assertCanRestore(accountId);
		return requireBackup(await this.backups.findMeta(accountId));
	}
}

function requireBackup<T>(backup: T | undefined): T {
	if (!backup) {
		throw new BackupNotFoundException();
	}
	return backup;
}
