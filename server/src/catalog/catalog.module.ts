import { Module } from "@nestjs/common";
import { CatalogController } from "./catalog.controller.js";
import { CatalogService } from "./catalog.service.js";
import { AudioDecoder } from "./fingerprint/audio-decoder.js";
import { FingerprintRepository } from "./fingerprint/fingerprint.repository.js";
import { ImportRepository } from "./import/import.repository.js";
import { ImportService } from "./import/import.service.js";
import { RecordingRepository } from "./recording.repository.js";

@Module({
	controllers: [CatalogController],
	providers: [
		AudioDecoder,
		CatalogService,
		FingerprintRepository,
		ImportRepository,
		ImportService,
		RecordingRepository,
	],
	exports: [AudioDecoder, FingerprintRepository, RecordingRepository],
})
export class CatalogModule {}
