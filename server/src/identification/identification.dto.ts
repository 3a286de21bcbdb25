import { ApiProperty } from "@nestjs/swagger";
import { RecordingDto } from "../catalog/catalog.dto.js";

export class IdentificationRequestDto {
	@ApiProperty({
		type: String,
		format: "binary",
		description:
			"AAC (M4A or ADTS), Opus (WebM or Ogg) or WAV, of up to 30 s and 5 MB. The first 10 s are analyzed.",
	})
	audio!: unknown;
}

export class IdentificationMatchDto extends RecordingDto {
	@ApiProperty({ minimum: 0, maximum: 1, description: "Accept a match from 0.5." })
	confidence!: number;
}

export class IdentificationResultDto {
	@ApiProperty({
		type: [IdentificationMatchDto],
		description: "Up to three, best first. May be empty, and may hold matches below 0.5.",
	})
	matches!: IdentificationMatchDto[];
}
