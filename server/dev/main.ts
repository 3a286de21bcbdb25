import { days } from "@nestjs/throttler";
import { runMain } from "../src/commands/run-command.js";
import { Configuration } from "../src/configuration/configuration.js";
import { createApp } from "../src/create-app.js";
import { EntitlementService } from "../src/entitlement/entitlement.service.js";
import { createDevModule } from "./dev.module.js";
import { importCuratedStations } from "./import-curated-stations.js";
import { importDemoCatalog } from "./import-demo-catalog.js";
import { LOCAL_DATABASE_URL, prepareDatabase } from "./local-database.js";
import { LocalSmtpServer } from "./local-smtp-server.js";
import { RELAXED_RATE_LIMITS } from "./relaxed-rate-limits.js";

const TEST_LOGIN_EMAIL = "listener@tunebrook.test";
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

await runMain(async () => {
	await prepareDatabase(LOCAL_DATABASE_URL);
	const smtp = new LocalSmtpServer(({ recipient, code }) => {
		console.log(`Sign-in code for ${recipient}: ${code}`);
	});
	const environment = {
		...RELAXED_RATE_LIMITS,
		...process.env,
		DATABASE_URL: LOCAL_DATABASE_URL,
		SMTP_URL: await smtp.start(),
	};
	const app = await createApp(createDevModule(smtp), environment, {
		logger: ["warn", "error", "fatal"],
		forceCloseConnections: true,
		cors: { origin: LOOPBACK_ORIGIN, exposedHeaders: ["ETag", "Retry-After"] },
	});
	app.enableShutdownHooks();

	await importCuratedStations(app);
	await importDemoCatalog(app);
	await app
		.get(EntitlementService)
		.grantEntitlement(TEST_LOGIN_EMAIL, new Date(Date.now() + days(365)));

	await app.listen(app.get(Configuration).PORT, "127.0.0.1");
	console.log(`Server: ${await app.getUrl()}`);
	console.log(`Cloud Backup test login: ${TEST_LOGIN_EMAIL} (subscribed; codes are printed here)`);
});
