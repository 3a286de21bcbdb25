import { resolveArgumentPath, runCommand } from "../commands/run-command.js";
import { CatalogModule } from "./catalog.module.js";
import { formatImportSummary } from "./import/format-import-summary.js";
import { ImportService } from "./import/import.service.js";

await runCommand({
	module: CatalogModule,
	usage: "catalog:import -- DIRECTORY",
	argumentCount: 1,
	run: async (context, directory) => {
		const summary = await context
			.get(ImportService)
			.importDirectory(resolveArgumentPath(directory), (progress) => {
				const { completedCount, totalCount, outcome, path } = progress;
				console.log(`[${completedCount}/${totalCount}] ${outcome} ${path}`);
			});
		console.log(formatImportSummary(summary));
	},
});
