import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export interface ReceivedMail {
	recipient: string;
	code: string | null;
	/** The message as transmitted, headers included. */
	source: string;
}

/** An SMTP server on a free loopback port that keeps the last mail for each recipient. */
export class LocalSmtpServer {
	private readonly lastMailByRecipient = new Map<string, ReceivedMail>();
	private readonly server: SMTPServer;

	constructor(onMail?: (mail: ReceivedMail) => void) {
		this.server = new SMTPServer({
			disabledCommands: ["AUTH", "STARTTLS"],
			disableReverseLookup: true,
			onData: (stream, session, callback) => {
				text(stream).then((source) => {
					const code = /^Subject: .*\b(\d{6})\b/m.exec(source)?.[1] ?? null;
					for (const { address } of session.envelope.rcptTo) {
						const mail = { recipient: address, code, source };
						this.lastMailByRecipient.set(address, mail);
						onMail?.(mail);
					}
					callback();
				}, callback);
			},
		});
	}

	/** Starts listening and returns the value for SMTP_URL. */
	async start(): Promise<string> {
		const listener = this.server.listen(0, "127.0.0.1");
		await once(listener, "listening");
		return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
	}

	getLastMail(email: string): ReceivedMail | undefined {
		return this.lastMailByRecipient.get(email.trim().toLowerCase());
	}

	stop(): Promise<void> {
		return new Promise((resolve) => this.server.close(resolve));
	}
}
