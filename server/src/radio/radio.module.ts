import { Module } from "@nestjs/common";
import { RadioController } from "./radio.controller.js";
import { RadioService } from "./radio.service.js";
import { StationRepository } from "./station.repository.js";
import { StationImportService } from "./station-import.service.js";

@Module({
	controllers: [RadioController],
	providers: [RadioService, StationImportService, StationRepository],
})
export class RadioModule {}
