import { Type } from "class-transformer";
import { IsInt, Matches, Max, Min } from "class-validator";

export class Configuration {
	@Matches(/^postgres(ql)?:\/\//, { message: "DATABASE_URL must be set to a postgres:// URL" })
	readonly DATABASE_URL!: string;

	@Type(() => Number)
	@Max(65_535)
	@Min(0)
	@IsInt()
	readonly PORT: number = 3000;

	/** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
	@Type(() => Number)
	@Min(0)
	@IsInt()
	readonly TRUSTED_PROXY_COUNT: number = 0;

	@Type(() => Number)
	@Min(1)
	@IsInt()
	readonly LOOKUP_RATE_LIMIT_PER_SECOND: number = 1;

	@Type(() => Number)
	@Min(1)
	@IsInt()
	readonly SEARCH_RATE_LIMIT_PER_SECOND: number = 20;

	@Type(() => Number)
	@Min(1)
	@IsInt()
	readonly CLIENT_SIGN_IN_RATE_LIMIT_PER_HOUR: number = 60;

	@Type(() => Number)
	@Min(1)
	@IsInt()
	readonly EMAIL_CODE_RATE_LIMIT_PER_HOUR: number = 5;
}
