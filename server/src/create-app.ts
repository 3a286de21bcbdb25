import type { NestApplicationOptions, Type } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import helmet from "helmet";
import { Configuration } from "./configuration/configuration.js";
import type { Environment } from "./configuration/environment.js";
import { createRootModule } from "./root.module.js";

export async function createApp(
	appModule: Type,
	environment: Environment,
	options: NestApplicationOptions = {},
): Promise<NestExpressApplication> {
	const app = await NestFactory.create<NestExpressApplication>(
		createRootModule(appModule, environment),
		{ bodyParser: false, abortOnError: false, ...options },
	);
	app.set("trust proxy", app.get(Configuration).TRUSTED_PROXY_COUNT);
	app.use(helmet());
	return app;
}
