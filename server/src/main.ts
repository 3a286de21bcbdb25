import { Logger } from "@nestjs/common";
import { AppModule } from "./app.module.js";
import { runMain } from "./commands/run-command.js";
import { Configuration } from "./configuration/configuration.js";
import { createApp } from "./create-app.js";

await runMain(async () => {
	// Logging starts after creation, so that invalid configuration prints one line and no stack.
	const app = await createApp(AppModule, process.env, { logger: false });
	app.useLogger(["log", "warn", "error", "fatal"]);
	app.enableShutdownHooks();
	await app.listen(app.get(Configuration).PORT);
	Logger.log(`Listening on ${await app.getUrl()}`, "Server");
});
