import {
	BadRequestException,
	Controller,
	HttpCode,
	HttpStatus,
	Post,
	UploadedFile,
	UseInterceptors,
} from "@nestjs/common";
import { FileInterceptor } from "@nestjs/platform-express";
import { ApiBody, ApiConsumes, ApiOkResponse, ApiOperation } from "@nestjs/swagger";
import { ApiErrors } from "../errors/api-errors.decorator.js";
import { RateLimit } from "../rate-limit/rate-limit.decorator.js";
import { IdentificationRequestDto, IdentificationResultDto } from "./identification.dto.js";
import { IdentificationService } from "./identification.service.js";

const UPLOAD_LIMITS = { fileSize: 5 * 1024 * 1024, files: 1, fields: 0 };

@Controller("identify")
export class IdentificationController {
	constructor(private readonly identification: IdentificationService) {}

	@Post()
	@HttpCode(HttpStatus.OK)
	@RateLimit("lookup")
	@UseInterceptors(FileInterceptor("audio", { limits: UPLOAD_LIMITS }))
	@ApiOperation({ summary: "Identify a recording from a microphone excerpt" })
	@ApiConsumes("multipart/form-data")
	@ApiBody({ type: IdentificationRequestDto })
	@ApiOkResponse({ type: IdentificationResultDto })
	@ApiErrors({
		400: "The body is not a multipart form whose only field is the file `audio`.",
		413: "The file is larger than 5 MB.",
		422: "UNDECODABLE_AUDIO or AUDIO_TOO_LONG.",
		503: "IDENTIFICATION_UNAVAILABLE (no ffmpeg), IDENTIFICATION_BUSY, or a database outage.",
	})
	identifyRecording(@UploadedFile() audio?: Express.Multer.File): Promise<IdentificationResultDto> {
		if (!audio) {
			throw new BadRequestException('The multipart file field "audio" is required');
		}
		return this.identification.identifyRecording(audio.buffer);
	}
}
