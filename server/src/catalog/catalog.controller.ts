import { Controller, Get, Query } from "@nestjs/common";
import { ApiOkResponse, ApiOperation } from "@nestjs/swagger";
import { ApiErrors } from "../errors/api-errors.decorator.js";
import { RateLimit } from "../rate-limit/rate-limit.decorator.js";
import { LookupResultDto, LyricsDto, RecordingQueryDto } from "./catalog.dto.js";
import { CatalogService } from "./catalog.service.js";

@Controller()
@ApiErrors({ 400: "A query parameter is invalid." })
export class CatalogController {
	constructor(private readonly catalog: CatalogService) {}

	@Get("lookup")
	@RateLimit("lookup")
	@ApiOperation({ summary: "Find the tags, cover and lyrics of a recording" })
	@ApiOkResponse({ type: LookupResultDto })
	lookUpRecording(@Query() query: RecordingQueryDto): Promise<LookupResultDto> {
		return this.catalog.lookUpRecording(query);
	}

	@Get("lyrics")
	@RateLimit("lookup")
	@ApiOperation({ summary: "Find the lyrics of a recording" })
	@ApiOkResponse({ type: LyricsDto })
	@ApiErrors({ 404: "LYRICS_NOT_FOUND: no matching recording has lyrics." })
	getLyrics(@Query() query: RecordingQueryDto): Promise<LyricsDto> {
		return this.catalog.getLyrics(query);
	}
}
