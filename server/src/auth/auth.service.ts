import { hash, randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import { Injectable } from "@nestjs/common";
import { hours, minutes } from "@nestjs/throttler";
import { AccountRepository } from "../account/account.repository.js";
import { Configuration } from "../configuration/configuration.js";
import { MailService } from "../mail/mail.service.js";
import { RateLimitException } from "../rate-limit/rate-limit.exceptions.js";
import { RateLimitRepository } from "../rate-limit/rate-limit.repository.js";
import type { SessionDto } from "../session/session.dto.js";
import { SessionService } from "../session/session.service.js";
import { InvalidCodeException } from "./auth.exceptions.js";
import { SignInCodeRepository } from "./sign-in-code.repository.js";

const CODE_LIFETIME_MINUTES = 10;
const CODE_ATTEMPT_LIMIT = 5;

@Injectable()
export class AuthService {
	constructor(
		private readonly configuration: Configuration,
		private readonly codes: SignInCodeRepository,
		private readonly accounts: AccountRepository,
		private readonly sessions: SessionService,
		private readonly rateLimits: RateLimitRepository,
		private readonly mail: MailService,
	) {}

	/** Never reads the accounts table, so neither reply nor timing reveals whether one exists. */
	async requestCode(email: string): Promise<void> {
		await this.enforceEmailRateLimit(email);
		const code = String(randomInt(1_000_000)).padStart(6, "0");
		const salt = randomBytes(16);
		const expiresAt = new Date(Date.now() + minutes(CODE_LIFETIME_MINUTES));
		await this.codes.save(email, { salt, codeHash: await hashCode(code, salt) }, expiresAt);
		await this.mail.sendMail(
			email,
			`${code} is your Tunebrook code`,
			`Enter ${code} in Tunebrook to sign in.\n\n` +
				`The code works once, for ${CODE_LIFETIME_MINUTES} minutes.\n` +
				"If you didn't ask for it, you can ignore this email.\n",
		);
	}

	async verifyCode(email: string, code: string): Promise<SessionDto> {
		const stored = await this.codes.consumeAttempt(email, CODE_ATTEMPT_LIMIT, new Date());
		const isMatch = stored && timingSafeEqual(await hashCode(code, stored.salt), stored.codeHash);
		if (!isMatch || !(await this.codes.delete(email, stored.codeHash))) {
			throw new InvalidCodeException();
		}
		return this.sessions.create(await this.accounts.findOrCreateId(email));
	}

	private async enforceEmailRateLimit(email: string): Promise<void> {
		const { isBlocked, timeToBlockExpire } = await this.rateLimits.increment(
			hash("sha256", `sign-in-code:${email}`),
			hours(1),
			this.configuration.EMAIL_CODE_RATE_LIMIT_PER_HOUR,
		);
		if (isBlocked) {
			throw new RateLimitException(timeToBlockExpire);
		}
	}
}

// With only a million possible codes, a fast hash would be reversed within the code's lifetime.
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
	return promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, 32);
}
