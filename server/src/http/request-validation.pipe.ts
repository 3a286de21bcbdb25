import { BadRequestException, Injectable, ValidationPipe } from "@nestjs/common";

@Injectable()
export class RequestValidationPipe extends ValidationPipe {
	constructor() {
		super({
			transform: true,
			whitelist: true,
			forbidUnknownValues: true,
			stopAtFirstError: true,
			exceptionFactory: (errors) =>
				new BadRequestException(this.flattenValidationErrors(errors).join("; ")),
		});
	}
}
