import { NestFactory } from "@nestjs/core";
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from "@nestjs/swagger";
import { AppModule } from "../app.module.js";
import { ErrorDto } from "../errors/error.dto.js";
import { createRootModule } from "../root.module.js";

export async function createOpenApiDocument(): Promise<OpenAPIObject> {
	// Preview mode instantiates no provider, so it needs neither configuration nor a database.
	const app = await NestFactory.create(createRootModule(AppModule, {}), {
		preview: true,
		logger: ["error"],
	});
	const description = new DocumentBuilder()
		.setTitle("Tunebrook API")
		.setVersion("1.0.0")
		.addBearerAuth({ type: "http", scheme: "bearer", bearerFormat: "opaque" })
		.addGlobalResponse({ status: 503, description: "Temporarily unavailable.", type: ErrorDto })
		.build();
	return SwaggerModule.createDocument(app, description, {
		operationIdFactory: (_controllerName, methodName) => methodName,
		extraModels: [ErrorDto],
	});
}
