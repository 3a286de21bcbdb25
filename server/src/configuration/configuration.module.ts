import { type DynamicModule, Module } from "@nestjs/common";
import { Configuration } from "./configuration.js";
import { ENVIRONMENT, type Environment, parseEnvironment } from "./environment.js";

@Module({})
// biome-ignore lint/complexity/noStaticOnlyClass: Nest identifies a dynamic module by its class.
export class ConfigurationModule {
	static forRoot(environment: Environment): DynamicModule {
		return {
			module: ConfigurationModule,
			global: true,
			providers: [
				{ provide: ENVIRONMENT, useValue: environment },
				{ provide: Configuration, useFactory: () => parseEnvironment(Configuration, environment) },
			],
			exports: [ENVIRONMENT, Configuration],
		};
	}
}
