import { type MiddlewareConsumer, Module, type NestModule, RequestMethod } from "@nestjs/common";
import { APP_FILTER, APP_PIPE } from "@nestjs/core";
import { ErrorFilter } from "./errors/error.filter.js";
import { HealthModule } from "./health/health.module.js";
import { JsonBodyMiddleware } from "./http/json-body.middleware.js";
import { RequestValidationPipe } from "./http/request-validation.pipe.js";

@Module({
	imports: [HealthModule],
	providers: [
		{ provide: APP_FILTER, useClass: ErrorFilter },
		{ provide: APP_PIPE, useClass: RequestValidationPipe },
	],
})
export class AppModule implements NestModule {
	configure(consumer: MiddlewareConsumer): void {
		// PUT /backup reads its own, larger body, and only after authentication.
		consumer
			.apply(JsonBodyMiddleware)
			.exclude({ path: "backup", method: RequestMethod.PUT })
			.forRoutes("{*path}");
	}
}
