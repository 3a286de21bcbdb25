import { BadRequestException } from "@nestjs/common";
import { generateSchema } from "@nestjs/swagger";
import { Ajv } from "ajv";
import { BackupDocumentDto } from "./backup-document.dto.js";

// The DTOs' OpenAPI schema is compiled once. class-validator would instantiate and inspect every
// track, which blocks the event loop for seconds on a large library.
const { schema, schemas } = generateSchema(BackupDocumentDto);
const ajv = new Ajv({ keywords: ["components"] });
const matchesSchema = ajv.compile<BackupDocumentDto>({ ...schema, components: { schemas } });

export function validateBackupDocument(document: unknown): void {
	if (!matchesSchema(document)) {
		throw new BadRequestException(ajv.errorsText(matchesSchema.errors, { dataVar: "document" }));
	}
	const trackCount = document.tracks.length;
	validateIndexes("favoriteTrackIndexes", document.favoriteTrackIndexes, trackCount);
	for (const collection of ["playlists", "covers"] as const) {
		for (const [index, { trackIndexes }] of document[collection].entries()) {
			validateIndexes(`${collection}/${index}/trackIndexes`, trackIndexes, trackCount);
		}
	}
}

function validateIndexes(path: string, trackIndexes: number[], trackCount: number): void {
	const invalidIndex = trackIndexes.find((index) => index >= trackCount);
	if (invalidIndex !== undefined) {
		throw new BadRequestException(
			`document/${path} contains ${invalidIndex}, but tracks has length ${trackCount}`,
		);
	}
}
