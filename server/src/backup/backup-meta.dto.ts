import { ApiProperty } from "@nestjs/swagger";

export class BackupMetaDto {
	@ApiProperty()
	lastBackupAt!: Date;

	@ApiProperty({ type: "integer", description: "Starts at 1 and increases with each backup." })
	version!: number;

	@ApiProperty({ type: "integer" })
	sizeBytes!: number;
}
