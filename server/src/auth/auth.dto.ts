import { ApiProperty } from "@nestjs/swagger";
import { Transform } from "class-transformer";
import { Matches, ValidateBy } from "class-validator";
import { isValidEmail, normalizeEmail } from "../account/email.js";

const CODE_PATTERN = /^[0-9]{6}$/;

export class RequestCodeDto {
	@ApiProperty({ format: "email", description: "Letter case and surrounding spaces are ignored." })
	@Transform(({ value }) => (typeof value === "string" ? normalizeEmail(value) : value))
	@ValidateBy(
		{ name: "isValidEmail", validator: { validate: isValidEmail } },
		{ message: "email must be an email address" },
	)
	email!: string;
}

export class VerifyCodeDto extends RequestCodeDto {
	@ApiProperty({ pattern: CODE_PATTERN.source })
	@Matches(CODE_PATTERN, { message: "code must be a string of six digits" })
	code!: string;
}
