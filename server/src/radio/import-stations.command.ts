import { resolveArgumentPath, runCommand } from "../commands/run-command.js";
import { RadioModule } from "./radio.module.js";
import { readJsonRecords } from "./read-json-records.js";
import { StationImportService } from "./station-import.service.js";

await runCommand({
	module: RadioModule,
	usage: "stations:import -- FILE",
	argumentCount: 1,
	async run(context, file): Promise<void> {
		const { importedCount, removedCount, rejectedCounts } = await context
			.get(StationImportService)
			.importDirectory(readJsonRecords(resolveArgumentPath(file)), (count) =>
				console.log(`Progress: ${count} stations`),
			);
		const rejectedCount = [...rejectedCounts.values()].reduce((sum, count) => sum + count, 0);
		console.log(`Imported ${importedCount}, rejected ${rejectedCount}, removed ${removedCount}`);
		for (const [reason, count] of rejectedCounts) {
			console.log(`  ${reason}: ${count}`);
		}
		if (importedCount === 0) {
			throw new Error(`${file} contains no usable station in the Radio Browser format`);
		}
	},
});
