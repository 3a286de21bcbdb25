import { isDateString, isRFC3339 } from "class-validator";
import { isValidEmail, normalizeEmail } from "../account/email.js";
import { runCommand } from "../commands/run-command.js";
import { EntitlementModule } from "./entitlement.module.js";
import { EntitlementService } from "./entitlement.service.js";

function parseExpiry(date: string): Date {
	const timestamp = date.includes("T") ? date : `${date}T00:00:00Z`;
	// RFC 3339 requires the UTC offset, and the strict check rejects days such as February 30.
	if (!isRFC3339(timestamp) || !isDateString(timestamp, { strict: true })) {
		throw new Error(`DATE must be YYYY-MM-DD or YYYY-MM-DDThh:mm:ssZ, received "${date}"`);
	}
	return new Date(timestamp);
}

await runCommand({
	module: EntitlementModule,
	usage: "entitlement:grant -- EMAIL DATE",
	argumentCount: 2,
	async run(context, emailArgument, date): Promise<void> {
		const email = normalizeEmail(emailArgument);
		if (!isValidEmail(email)) {
			throw new Error(`EMAIL must be an email address, received "${emailArgument}"`);
		}
		const expiresAt = parseExpiry(date);
		await context.get(EntitlementService).grantEntitlement(email, expiresAt);
		console.log(`Entitlement of ${email} expires at ${expiresAt.toISOString()}`);
	},
});
