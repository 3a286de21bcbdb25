import { ApiProperty } from "@nestjs/swagger";

export class ErrorDto {
	@ApiProperty({ type: "integer", example: 403 })
	statusCode!: number;

	@ApiProperty({
		description: "A stable identifier: a specific cause, or else the name of the HTTP status.",
		example: "SUBSCRIPTION_EXPIRED",
	})
	code!: string;

	@ApiProperty({ example: "subscription expired" })
	message!: string;
}
