import { CancelledError } from "../../utilities/async";
import { hasSourceErrorCode } from "../source-error";
import { readSources } from "../source-repository";
import { type ScanDependencies, SourceScan } from "./source-scan";

interface RunningScan {
	controller: AbortController;
	completion: Promise<void>;
}

/** Runs at most one scan per source, and publishes its progress and outcome on the source. */
export class Scanner {
	private readonly runningScans = new Map<string, RunningScan>();

	constructor(private readonly dependencies: ScanDependencies) {
		dependencies.sources.list.subscribe(() => this.abortScansOfRemovedSources());
	}

	/** Restarts a running scan. A failed scan resolves too: the source then shows the cause. */
	scan(sourceId: string): Promise<void> {
		const previousScan = this.runningScans.get(sourceId);
		previousScan?.controller.abort();
		const controller = new AbortController();
		const completion = this.runScan(sourceId, controller, previousScan?.completion);
		this.runningScans.set(sourceId, { controller, completion });
		return completion;
	}

	/** The tracks found so far stay in the library. */
	async cancel(sourceId: string): Promise<void> {
		const runningScan = this.runningScans.get(sourceId);
		runningScan?.controller.abort();
		await runningScan?.completion;
		await this.savePendingFlag(sourceId, false);
	}

	/** Whether a kill or a connection failure ended the last scan, so that it should run again. */
	async isInterrupted(sourceId: string): Promise<boolean> {
		const row = await this.dependencies.database.queryFirst(
			"SELECT id FROM sources WHERE id = ? AND is_scan_pending",
			[sourceId],
		);
		return row !== null && !this.runningScans.has(sourceId);
	}

	private async runScan(
		sourceId: string,
		controller: AbortController,
		previousCompletion: Promise<void> | undefined,
	): Promise<void> {
		const { database, sources } = this.dependencies;
		sources.publishChanges(sourceId, {
			status: "scanning",
			hasScanError: false,
			scanCounts: { importedCount: 0, unsupportedCount: 0, unreadableCount: 0 },
		});
		await previousCompletion;
		const hasScanError = !(await this.tryScan(sourceId, controller.signal));
		const storedSource = (await readSources(database)).find(({ id }) => id === sourceId);
		if (this.runningScans.get(sourceId)?.controller === controller) {
			this.runningScans.delete(sourceId);
			// Ends the requests that a failed scan still has in flight.
			controller.abort();
			sources.publishChanges(sourceId, { ...storedSource, hasScanError });
		}
	}

	/** Returns false for a failure that the source's status does not explain. */
	private async tryScan(sourceId: string, signal: AbortSignal): Promise<boolean> {
		const scan = new SourceScan(this.dependencies, sourceId, signal);
		try {
			await this.savePendingFlag(sourceId, true);
			await this.dependencies.sources.useClient(sourceId, (client) => scan.run(client));
			return true;
		} catch (error) {
			return (
				error instanceof CancelledError || hasSourceErrorCode(error, "unauthorized", "unreachable")
			);
		}
	}

	private async savePendingFlag(sourceId: string, isPending: boolean): Promise<void> {
		await this.dependencies.database.run("UPDATE sources SET is_scan_pending = ? WHERE id = ?", [
			Number(isPending),
			sourceId,
		]);
	}

	private abortScansOfRemovedSources(): void {
		for (const [sourceId, runningScan] of this.runningScans) {
			if (!this.dependencies.sources.getSource(sourceId)) {
				runningScan.controller.abort();
			}
		}
	}
}
