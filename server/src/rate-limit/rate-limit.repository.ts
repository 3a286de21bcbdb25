import { Injectable } from "@nestjs/common";
import type { ThrottlerStorage } from "@nestjs/throttler";
import { DatabaseService } from "../database/database.service.js";

type RateLimitRecord = Awaited<ReturnType<ThrottlerStorage["increment"]>>;

/** Fixed-window counters. One atomic statement per hit keeps a limit exact across instances. */
@Injectable()
export class RateLimitRepository implements ThrottlerStorage {
	constructor(private readonly database: DatabaseService) {}

	async increment(key: string, windowMs: number, limit: number): Promise<RateLimitRecord> {
		const { hitCount, remainingSeconds } = await this.database.queryOne<{
			hitCount: number;
			remainingSeconds: number;
		}>(
			`INSERT INTO rate_limit_windows AS existing (key, hit_count, expires_at)
			VALUES ($1, 1, now() + $2 * interval '1 millisecond')
			ON CONFLICT (key) DO UPDATE SET
				hit_count = CASE WHEN existing.expires_at > now() THEN existing.hit_count + 1 ELSE 1 END,
				expires_at = CASE WHEN existing.expires_at > now()
					THEN existing.expires_at ELSE excluded.expires_at END
			RETURNING hit_count AS "hitCount",
				greatest(1, ceil(extract(epoch FROM expires_at - clock_timestamp())))::integer
					AS "remainingSeconds"`,
			[key, windowMs],
		);
		return {
			totalHits: hitCount,
			timeToExpire: remainingSeconds,
			isBlocked: hitCount > limit,
			timeToBlockExpire: remainingSeconds,
		};
	}
}
