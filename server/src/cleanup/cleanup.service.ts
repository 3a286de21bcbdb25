import {
	Injectable,
	Logger,
	type OnApplicationBootstrap,
	type OnModuleDestroy,
} from "@nestjs/common";
import { minutes } from "@nestjs/throttler";
import { DatabaseService } from "../database/database.service.js";
import { describeError } from "../errors/describe-error.js";

const EXPIRING_TABLES = ["rate_limit_windows", "sign_in_codes", "sessions"];

@Injectable()
export class CleanupService implements OnApplicationBootstrap, OnModuleDestroy {
	private readonly logger = new Logger(CleanupService.name);
	private timer?: NodeJS.Timeout;

	constructor(private readonly database: DatabaseService) {}

	onApplicationBootstrap(): void {
		this.timer = setInterval(() => {
			this.deleteExpiredRows().catch((error) => this.logger.warn(describeError(error)));
		}, minutes(1));
	}

	onModuleDestroy(): void {
		clearInterval(this.timer);
	}

	async deleteExpiredRows(): Promise<void> {
		for (const table of EXPIRING_TABLES) {
			await this.database.query(`DELETE FROM ${table} WHERE expires_at <= now()`);
		}
	}
}
