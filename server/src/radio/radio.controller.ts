import { Controller, Get, Query } from "@nestjs/common";
import { ApiOkResponse, ApiOperation } from "@nestjs/swagger";
import { ApiErrors } from "../errors/api-errors.decorator.js";
import { RateLimit } from "../rate-limit/rate-limit.decorator.js";
import { RadioService } from "./radio.service.js";
import { StationDto } from "./station.dto.js";
import { StationSearchDto } from "./station-search.dto.js";

@Controller("radio")
export class RadioController {
	constructor(private readonly radio: RadioService) {}

	@Get("search")
	@RateLimit("search")
	@ApiOperation({ summary: "Find up to 50 stations by name, ranked by match and popularity" })
	@ApiOkResponse({ type: [StationDto] })
	@ApiErrors({ 400: "q is missing or invalid." })
	searchStations(@Query() { q }: StationSearchDto): Promise<StationDto[]> {
		return this.radio.searchStations(q);
	}
}
