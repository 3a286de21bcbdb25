import { ApiProperty, ApiPropertyOptional } from "@nestjs/swagger";
import { Type } from "class-transformer";
import { IsInt, IsOptional, IsString, Matches, Max, MaxLength, Min } from "class-validator";

export const MAX_TAG_LENGTH = 500;
const MAX_QUERY_DURATION_MS = 2 ** 31 - 1;

export class RecordingQueryDto {
	@ApiProperty({ maxLength: MAX_TAG_LENGTH, description: "The title, or a file's base name." })
	@Matches(/\S/, { message: "title must not be blank" })
	@MaxLength(MAX_TAG_LENGTH)
	@IsString()
	title!: string;

	@ApiPropertyOptional({ maxLength: MAX_TAG_LENGTH, description: "Empty means unknown." })
	@MaxLength(MAX_TAG_LENGTH)
	@IsString()
	@IsOptional()
	artist?: string;

	@ApiPropertyOptional({ maxLength: MAX_TAG_LENGTH, description: "Empty means unknown." })
	@MaxLength(MAX_TAG_LENGTH)
	@IsString()
	@IsOptional()
	album?: string;

	@ApiPropertyOptional({
		type: "integer",
		minimum: 0,
		description: "Chooses between versions. 0 means unknown.",
	})
	@Type(() => Number)
	@Max(MAX_QUERY_DURATION_MS)
	@Min(0)
	@IsInt()
	@IsOptional()
	durationMs?: number;
}

export class LyricsDto {
	@ApiProperty({ enum: ["synced", "plain"] })
	kind!: "synced" | "plain";

	@ApiProperty({ description: "LRC when kind is synced, otherwise plain text." })
	text!: string;
}

export class CoverDto {
	@ApiProperty({ enum: ["image/jpeg"] })
	mimeType!: "image/jpeg";

	@ApiProperty({ format: "byte" })
	base64!: string;
}

export class RecordingDto {
	@ApiProperty()
	title!: string;

	@ApiProperty()
	artist!: string;

	@ApiProperty({ type: String, nullable: true })
	album!: string | null;

	@ApiProperty({ type: String, nullable: true })
	albumArtist!: string | null;

	@ApiProperty({ type: String, nullable: true })
	genre!: string | null;

	@ApiProperty({ type: "integer", nullable: true, minimum: 1000, maximum: 2100 })
	year!: number | null;

	@ApiProperty({ type: "integer", nullable: true, minimum: 1, maximum: 999 })
	trackNumber!: number | null;

	@ApiProperty({ type: "integer" })
	durationMs!: number;

	@ApiProperty({ type: CoverDto, nullable: true })
	cover!: CoverDto | null;

	@ApiProperty({ type: LyricsDto, nullable: true })
	lyrics!: LyricsDto | null;
}

export class LookupMatchDto extends RecordingDto {
	@ApiProperty({ minimum: 0, maximum: 1, description: "Similarity to the query." })
	score!: number;
}

export class LookupResultDto {
	@ApiProperty({ type: [LookupMatchDto], description: "Up to three, best first. May be empty." })
	matches!: LookupMatchDto[];

	@ApiProperty({
		description:
			"True when the first match is weak or the second is about as good. Do not apply such a match without the user's choice.",
	})
	ambiguous!: boolean;
}
