import { Module } from "@nestjs/common";
import { CatalogModule } from "../catalog/catalog.module.js";
import { IdentificationController } from "./identification.controller.js";
import { IdentificationService } from "./identification.service.js";
import { MatchingWorkerPool } from "./matching-worker-pool.js";

@Module({
	imports: [CatalogModule],
	controllers: [IdentificationController],
	providers: [IdentificationService, MatchingWorkerPool],
})
export class IdentificationModule {}
