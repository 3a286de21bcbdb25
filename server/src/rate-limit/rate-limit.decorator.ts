import { applyDecorators, UseGuards } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { hours, seconds, ThrottlerGuard } from "@nestjs/throttler";
import { ApiErrors } from "../errors/api-errors.decorator.js";

export const RATE_LIMIT_POLICIES = {
	lookup: { limitVariable: "LOOKUP_RATE_LIMIT_PER_SECOND", windowMs: seconds(1) },
	search: { limitVariable: "SEARCH_RATE_LIMIT_PER_SECOND", windowMs: seconds(1) },
	signIn: { limitVariable: "CLIENT_SIGN_IN_RATE_LIMIT_PER_HOUR", windowMs: hours(1) },
} as const;

type PolicyName = keyof typeof RATE_LIMIT_POLICIES;

export const RateLimitPolicy = Reflector.createDecorator<PolicyName>();

/** Limits a route per client address. Each route has its own counter. */
export function RateLimit(policyName: PolicyName): MethodDecorator {
	return applyDecorators(
		RateLimitPolicy(policyName),
		UseGuards(ThrottlerGuard),
		ApiErrors({ 429: "Rate limit exceeded. Retry-After gives the delay in seconds." }),
	);
}
