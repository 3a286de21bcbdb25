import { ApiProperty } from "@nestjs/swagger";
import { Length, NotContains } from "class-validator";

export class StationSearchDto {
	@ApiProperty({
		minLength: 1,
		maxLength: 100,
		description: "Words of the name, in any order. Accents, case and punctuation are ignored.",
	})
	@NotContains("\0", { message: "q must not contain a NUL character" })
	@Length(1, 100, { message: "q must be a string of 1 to 100 characters" })
	q!: string;
}
