import { applyDecorators } from "@nestjs/common";
import { ApiResponse } from "@nestjs/swagger";
import { ErrorDto } from "./error.dto.js";

/** Documents error responses, given as descriptions by HTTP status. */
export function ApiErrors(descriptions: Record<number, string>): MethodDecorator & ClassDecorator {
	return applyDecorators(
		...Object.entries(descriptions).map(([status, description]) =>
			ApiResponse({ status: Number(status), description, type: ErrorDto }),
		),
	);
}
