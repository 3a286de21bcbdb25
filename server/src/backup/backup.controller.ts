import { BadRequestException, Controller, Get, Header, Put, Req, Res } from "@nestjs/common";
import { ApiBody, ApiHeader, ApiOkResponse, ApiOperation } from "@nestjs/swagger";
import type { Request, Response } from "express";
import { ApiErrors } from "../errors/api-errors.decorator.js";
import { readJsonBody } from "../http/read-json-body.js";
import { Authenticated, CurrentSession } from "../session/session.decorators.js";
import type { Session } from "../session/session.repository.js";
import { BackupService } from "./backup.service.js";
import { BackupDocumentDto } from "./backup-document.dto.js";
import { BackupMetaDto } from "./backup-meta.dto.js";

export const BACKUP_LIMIT_BYTES = 64 * 1024 * 1024;

const RESTORE_ERRORS = {
	403: "SUBSCRIPTION_EXPIRED: the subscription ended at least 30 days ago.",
	404: "BACKUP_NOT_FOUND: the account has no backup.",
};

@Controller("backup")
@Authenticated()
export class BackupController {
	constructor(private readonly backups: BackupService) {}

	@Put()
	@ApiOperation({ summary: "Replace the account's backup" })
	@ApiHeader({
		name: "If-Match",
		required: false,
		description: 'The version to replace, such as "3". Absent or "0" expects no backup to exist.',
	})
	@ApiBody({ type: BackupDocumentDto })
	@ApiOkResponse({ type: BackupMetaDto })
	@ApiErrors({
		400: "The document or If-Match is invalid.",
		403: "SUBSCRIPTION_REQUIRED or SUBSCRIPTION_EXPIRED.",
		412: "BACKUP_VERSION_CONFLICT: the stored backup has another version.",
		413: "The document exceeds 64 MB.",
	})
	putBackup(@CurrentSession() session: Session, @Req() request: Request): Promise<BackupMetaDto> {
		const expectedVersion = parseVersion(request.headers["if-match"] ?? "0");
		return this.backups.saveBackup(session.accountId, expectedVersion, () =>
			readJsonBody(request, BACKUP_LIMIT_BYTES),
		);
	}

	@Get()
	@Header("Cache-Control", "no-store")
	@ApiOperation({ summary: "Get the latest backup" })
	@ApiOkResponse({
		type: BackupDocumentDto,
		headers: { ETag: { description: 'The version, such as "3".', schema: { type: "string" } } },
	})
	@ApiErrors(RESTORE_ERRORS)
	async getBackup(@CurrentSession() session: Session, @Res() response: Response): Promise<void> {
		const { version, document } = await this.backups.getBackup(session.accountId);
		response.type("json").set("ETag", `"${version}"`).send(document);
	}

	@Get("meta")
	@Header("Cache-Control", "no-store")
	@ApiOperation({ summary: "Get the time, version and size of the latest backup" })
	@ApiOkResponse({ type: BackupMetaDto })
	@ApiErrors(RESTORE_ERRORS)
	getBackupMeta(@CurrentSession() session: Session): Promise<BackupMetaDto> {
		return this.backups.getBackupMeta(session.accountId);
	}
}

function parseVersion(ifMatch: string): number {
	// A compressing proxy turns the ETag "3" into W/"3".
	const version = /^(?:W\/)?("?)(\d{1,9})\1$/.exec(ifMatch)?.[2];
	if (version === undefined) {
		throw new BadRequestException('If-Match must be a backup version, such as "3"');
	}
	return Number(version);
}
