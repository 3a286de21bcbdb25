import { type MiddlewareConsumer, Module, type NestModule, RequestMethod } from "@nestjs/common";
import { APP_FILTER, APP_PIPE } from "@nestjs/core";
import { AccountModule } from "./account/account.module.js";
import { AuthModule } from "./auth/auth.module.js";
import { BackupModule } from "./backup/backup.module.js";
import { CatalogModule } from "./catalog/catalog.module.js";
import { CleanupModule } from "./cleanup/cleanup.module.js";
import { EntitlementModule } from "./entitlement/entitlement.module.js";
import { ErrorFilter } from "./errors/error.filter.js";
import { HealthModule } from "./health/health.module.js";
import { JsonBodyMiddleware } from "./http/json-body.middleware.js";
import { RequestValidationPipe } from "./http/request-validation.pipe.js";
import { IdentificationModule } from "./identification/identification.module.js";
import { RadioModule } from "./radio/radio.module.js";

@Module({
	imports: [
		AccountModule,
		AuthModule,
		BackupModule,
		CatalogModule,
		CleanupModule,
		EntitlementModule,
		HealthModule,
		IdentificationModule,
		RadioModule,
	],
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
