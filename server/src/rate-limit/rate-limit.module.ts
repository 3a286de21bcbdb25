import { type ExecutionContext, Global, Module } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { ThrottlerModule, type ThrottlerModuleOptions } from "@nestjs/throttler";
import { Configuration } from "../configuration/configuration.js";
import { RATE_LIMIT_POLICIES, RateLimitPolicy } from "./rate-limit.decorator.js";
import { RATE_LIMIT_MESSAGE } from "./rate-limit.exceptions.js";
import { RateLimitRepository } from "./rate-limit.repository.js";

function createThrottlerOptions(
	configuration: Configuration,
	storage: RateLimitRepository,
	reflector: Reflector,
): ThrottlerModuleOptions {
	const getPolicy = (context: ExecutionContext) =>
		RATE_LIMIT_POLICIES[reflector.get(RateLimitPolicy, context.getHandler())];
	return {
		storage,
		errorMessage: RATE_LIMIT_MESSAGE,
		throttlers: [
			{
				limit: (context) => configuration[getPolicy(context).limitVariable],
				ttl: (context) => getPolicy(context).windowMs,
			},
		],
	};
}

@Global()
@Module({
	imports: [
		ThrottlerModule.forRootAsync({
			inject: [Configuration, RateLimitRepository, Reflector],
			useFactory: createThrottlerOptions,
		}),
	],
	providers: [RateLimitRepository],
	exports: [RateLimitRepository],
})
export class RateLimitModule {}
