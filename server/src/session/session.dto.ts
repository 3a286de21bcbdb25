import { ApiProperty } from "@nestjs/swagger";

export class SessionDto {
	@ApiProperty({ description: "The bearer token." })
	token!: string;

	@ApiProperty()
	expiresAt!: Date;
}
