import { Inject, Injectable } from "@nestjs/common";
import { createTransport, type Transporter } from "nodemailer";
import { ENVIRONMENT, type Environment, parseEnvironment } from "../configuration/environment.js";
import { MailConfiguration } from "./mail.configuration.js";
import { MailUnavailableException } from "./mail.exceptions.js";

// Shorter than the 10 seconds after which the app offers a retry.
const SMTP_TIMEOUT_MS = 8000;

@Injectable()
export class MailService {
	private readonly transport: Transporter;

	constructor(@Inject(ENVIRONMENT) environment: Environment) {
		const { SMTP_URL, MAIL_FROM } = parseEnvironment(MailConfiguration, environment);
		this.transport = createTransport(
			{
				url: SMTP_URL,
				connectionTimeout: SMTP_TIMEOUT_MS,
				greetingTimeout: SMTP_TIMEOUT_MS,
				socketTimeout: SMTP_TIMEOUT_MS,
			},
			{ from: MAIL_FROM },
		);
	}

	async sendMail(address: string, subject: string, text: string): Promise<void> {
		try {
			await this.transport.sendMail({ to: { name: "", address }, subject, text });
		} catch (error) {
			throw new MailUnavailableException(error);
		}
	}
}
