import { hash } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { DatabaseService } from "../database/database.service.js";
import type { BackupMetaDto } from "./backup-meta.dto.js";

export interface StoredBackup {
	version: number;
	document: string;
}

const META_COLUMNS = `updated_at AS "lastBackupAt", version, octet_length(document) AS "sizeBytes"`;

@Injectable()
export class BackupRepository {
	constructor(private readonly database: DatabaseService) {}

	async find(accountId: string): Promise<StoredBackup | undefined> {
		const [backup] = await this.database.query<StoredBackup>(
			"SELECT version, document FROM backups WHERE account_id = $1",
			[accountId],
		);
		return backup;
	}

	async findMeta(accountId: string): Promise<BackupMetaDto | undefined> {
		const [meta] = await this.database.query<BackupMetaDto>(
			`SELECT ${META_COLUMNS} FROM backups WHERE account_id = $1`,
			[accountId],
		);
		return meta;
	}

	/** Returns the metadata only when the stored document is identical to `document`. */
	async findMetaOfDocument(
		accountId: string,
		document: string,
	): Promise<BackupMetaDto | undefined> {
		const [meta] = await this.database.query<BackupMetaDto>(
			`SELECT ${META_COLUMNS} FROM backups WHERE account_id = $1 AND document_hash = $2`,
			[accountId, hashDocument(document)],
		);
		return meta;
	}

	/** Stores the first backup. Returns undefined when one exists or the account is deleted. */
	insert(accountId: string, document: string): Promise<BackupMetaDto | undefined> {
		return this.runWrite(
			`INSERT INTO backups (account_id, version, document, document_hash, updated_at)
			SELECT id, 1, $2, $3, now() FROM accounts WHERE id = $1 FOR KEY SHARE
			ON CONFLICT (account_id) DO NOTHING
			RETURNING ${META_COLUMNS}`,
			[accountId, document, hashDocument(document)],
		);
	}

	/** Compares and replaces in one statement. Returns undefined when the version differs. */
	update(
		accountId: string,
		document: string,
		expectedVersion: number,
	): Promise<BackupMetaDto | undefined> {
		return this.runWrite(
			`UPDATE backups
			SET version = version + 1, document = $2, document_hash = $3, updated_at = now()
			WHERE account_id = $1 AND version = $4
			RETURNING ${META_COLUMNS}`,
			[accountId, document, hashDocument(document), expectedVersion],
		);
	}

	/** With autocommit, PostgreSQL would still commit the statement after this process has died. */
	private async runWrite(sql: string, values: unknown[]): Promise<BackupMetaDto | undefined> {
		const [meta] = await this.database.runTransaction((transaction) =>
			transaction.query<BackupMetaDto>(sql, values),
		);
		return meta;
	}
}

function hashDocument(document: string): Buffer {
	return hash("sha256", document, "buffer");
}
