import { Controller, Get } from "@nestjs/common";
import { ApiOkResponse, ApiOperation } from "@nestjs/swagger";
import { DatabaseService } from "../database/database.service.js";
import { HealthDto } from "./health.dto.js";

@Controller("health")
export class HealthController {
	constructor(private readonly database: DatabaseService) {}

	@Get()
	@ApiOperation({ summary: "Check that the server can reach its database" })
	@ApiOkResponse({ type: HealthDto })
	async getHealth(): Promise<HealthDto> {
		await this.database.query("SELECT 1");
		return { status: "ok" };
	}
}
