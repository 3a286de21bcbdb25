import { writeFile } from "node:fs/promises";
import { createOpenApiDocument } from "./create-openapi-document.js";

await writeFile(
	new URL("../../openapi.json", import.meta.url),
	`${JSON.stringify(await createOpenApiDocument(), null, "\t")}\n`,
);
