import { ApiProperty, type ApiPropertyOptions } from "@nestjs/swagger";
import { STATION_ORIGINS, StationDto, type StationOrigin } from "../radio/station.dto.js";

// These decorators are the validation rules too: see backup-document.validator.ts.

const EPOCH_MILLISECONDS: ApiPropertyOptions = {
	type: "integer",
	minimum: 0,
	description: "Epoch milliseconds.",
};

const TRACK_INDEXES: ApiPropertyOptions = {
	type: "array",
	items: { type: "integer", minimum: 0 },
	description: "Indexes into the document's tracks.",
};

export class BackupSourceDto {
	@ApiProperty()
	id!: string;

	@ApiProperty()
	provider!: string;

	@ApiProperty()
	displayName!: string;
}

export class BackupTrackDto {
	@ApiProperty()
	sourceId!: string;

	@ApiProperty()
	remoteId!: string;

	@ApiProperty()
	title!: string;

	@ApiProperty()
	artist!: string;

	@ApiProperty()
	album!: string;

	@ApiProperty({ minimum: 0 })
	durationMs!: number;
}

export class BackupPlaylistDto {
	@ApiProperty({ pattern: "^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$" })
	id!: string;

	@ApiProperty({ minLength: 1, maxLength: 100 })
	name!: string;

	@ApiProperty()
	sortMode!: string;

	@ApiProperty(EPOCH_MILLISECONDS)
	createdAt!: number;

	@ApiProperty(EPOCH_MILLISECONDS)
	updatedAt!: number;

	@ApiProperty(TRACK_INDEXES)
	trackIndexes!: number[];
}

export class BackupStationDto extends StationDto {
	@ApiProperty({ enum: STATION_ORIGINS })
	origin!: StationOrigin;
}

export class BackupCoverDto {
	@ApiProperty(TRACK_INDEXES)
	trackIndexes!: number[];

	@ApiProperty({ pattern: "^[A-Za-z0-9+/]+={0,2}$" })
	base64!: string;
}

export class BackupDocumentDto {
	@ApiProperty({ type: "integer", enum: [1] })
	formatVersion!: 1;

	@ApiProperty(EPOCH_MILLISECONDS)
	createdAt!: number;

	@ApiProperty({ type: [BackupSourceDto] })
	sources!: BackupSourceDto[];

	@ApiProperty({ type: [BackupTrackDto] })
	tracks!: BackupTrackDto[];

	@ApiProperty({ type: [BackupPlaylistDto] })
	playlists!: BackupPlaylistDto[];

	@ApiProperty(TRACK_INDEXES)
	favoriteTrackIndexes!: number[];

	@ApiProperty({ type: [BackupStationDto], description: "Favorite stations, in their order." })
	stations!: BackupStationDto[];

	@ApiProperty({ type: Object, additionalProperties: true })
	settings!: Record<string, unknown>;

	@ApiProperty({ type: [BackupCoverDto] })
	covers!: BackupCoverDto[];
}
