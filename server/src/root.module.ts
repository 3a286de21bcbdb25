import { type DynamicModule, Module, type Type } from "@nestjs/common";
import { ConfigurationModule } from "./configuration/configuration.module.js";
import type { Environment } from "./configuration/environment.js";
import { DatabaseModule } from "./database/database.module.js";
import { RateLimitModule } from "./rate-limit/rate-limit.module.js";

@Module({ imports: [DatabaseModule, RateLimitModule] })
class RootModule {}

/** Combines `featureModule` with the global modules that the server and the commands share. */
export function createRootModule(featureModule: Type, environment: Environment): DynamicModule {
	return { module: RootModule, imports: [ConfigurationModule.forRoot(environment), featureModule] };
}
