import { ApiProperty } from "@nestjs/swagger";

export const STATION_CATEGORIES = ["music", "news", "culture", "other"] as const;
export type StationCategory = (typeof STATION_CATEGORIES)[number];

export const STATION_ORIGINS = ["curated", "directory"] as const;
export type StationOrigin = (typeof STATION_ORIGINS)[number];

export class StationDto {
	@ApiProperty({ description: "A curated station's slug, or a directory station's UUID." })
	id!: string;

	@ApiProperty()
	name!: string;

	@ApiProperty()
	streamUrl!: string;

	@ApiProperty({ type: String, nullable: true })
	logoUrl!: string | null;

	@ApiProperty({ description: "An ISO 3166-1 alpha-2 code, or empty when unknown." })
	country!: string;

	@ApiProperty({ enum: STATION_CATEGORIES })
	category!: StationCategory;
}
