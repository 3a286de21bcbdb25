import type { Environment } from "../src/configuration/environment.js";

/** Limits that a test suite running from one address does not reach. */
export const RELAXED_RATE_LIMITS: Environment = {
	LOOKUP_RATE_LIMIT_PER_SECOND: "1000000",
	SEARCH_RATE_LIMIT_PER_SECOND: "1000000",
	CLIENT_SIGN_IN_RATE_LIMIT_PER_HOUR: "1000000",
	EMAIL_CODE_RATE_LIMIT_PER_HOUR: "1000000",
};
