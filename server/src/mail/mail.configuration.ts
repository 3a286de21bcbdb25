import { IsEmail, Matches } from "class-validator";

/** Separate from `Configuration`, so that operator commands run without SMTP_URL. */
export class MailConfiguration {
	@Matches(/^smtps?:\/\/./, { message: "SMTP_URL must be set to an smtp:// or smtps:// URL" })
	readonly SMTP_URL!: string;

	@IsEmail({ allow_display_name: true, require_tld: false })
	readonly MAIL_FROM: string = "Tunebrook <no-reply@localhost>";
}
