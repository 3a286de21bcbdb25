import { ApiProperty } from "@nestjs/swagger";

export class EntitlementDto {
	@ApiProperty()
	active!: boolean;

	@ApiProperty({ type: Date, nullable: true, description: "Null without any subscription." })
	expiresAt!: Date | null;

	@ApiProperty({ type: Date, nullable: true, description: "30 days after expiresAt." })
	restoreExpiresAt!: Date | null;
}
