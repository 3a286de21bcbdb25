import type { Database } from "../database/database";
import { queryCount } from "../database/query-helpers";
import type { CoreEvents } from "../events";
import type { LibraryService } from "../library/library-service";
import { formatDownloadFilter } from "../library/track-lists";
import {
	LOCAL_SOURCE_ID,
	type ScanDirectory,
	type Source,
	type SourceDirectory,
	type SourceStatus,
} from "../models/source";
import type { Platform } from "../platform";
import type { NetworkType } from "../platform/device";
import type { StorageDirectory } from "../platform/music-storage";
import { hashText } from "../utilities/identifiers";
import { ObservableValue, type ReadonlyValue } from "../utilities/observable-value";
import { createSourceClient, getCredentialKey } from "./create-source-client";
import type { SourceClient, SourceConnection } from "./source-client";
import { hasSourceErrorCode, SourceError } from "./source-error";
import {
	readScanDirectories,
	readSources,
	replaceScanDirectories,
	transferDownloadsToPhone,
	upsertSource,
} from "./source-repository";

interface SourceDependencies {
	platform: Platform;
	database: Database;
	events: CoreEvents;
	library: LibraryService;
	networkType: ReadonlyValue<NetworkType>;
	pickedDirectories: ReadonlyValue<StorageDirectory[]>;
}

/** The connected sources, their clients and their status. */
export class SourceService {
	/** The phone's source comes first. */
	readonly list = new ObservableValue<Source[]>([]);
	private readonly clients = new Map<string, SourceClient>();

	constructor(private readonly dependencies: SourceDependencies) {}

	async load(): Promise<void> {
		this.list.set(await readSources(this.dependencies.database));
	}

	getSource(sourceId: string): Source | null {
		return this.list.get().find((source) => source.id === sourceId) ?? null;
	}

	/** Adds the source, or reconnects it with its library intact. Returns its id. */
	async connect(connection: SourceConnection): Promise<string> {
		const { platform, database, library, events } = this.dependencies;
		const sourceId = `${connection.provider}-${hashText(connection.accountId).slice(0, 12)}`;
		await platform.secureStore.set(getCredentialKey(sourceId), connection.credential);
		await library.writeTracks((transaction) => upsertSource(transaction, sourceId, connection));
		this.clients.delete(sourceId);
		const storedSources = await readSources(database);
		this.list.set(
			storedSources.map((stored) =>
				stored.id === sourceId ? stored : (this.getSource(stored.id) ?? stored),
			),
		);
		events.emit("sourceConnected", sourceId);
		return sourceId;
	}

	/** Kept downloads then belong to the phone's source. */
	async remove(sourceId: string, options: { shouldKeepDownloads: boolean }): Promise<void> {
		const { platform, library, events } = this.dependencies;
		if (sourceId === LOCAL_SOURCE_ID) {
			throw new Error(`Source "${sourceId}" cannot be removed; exclude its directories instead.`);
		}
		await library.writeTracks(async (transaction) => {
			if (options.shouldKeepDownloads) {
				await transferDownloadsToPhone(transaction, sourceId, platform.clock.now());
			}
			await transaction.run("DELETE FROM sources WHERE id = ?", [sourceId]);
		});
		this.clients.delete(sourceId);
		this.list.set(this.list.get().filter((source) => source.id !== sourceId));
		events.emit("tracksRemoved");
		await platform.secureStore.remove(getCredentialKey(sourceId));
	}

	async rename(sourceId: string, displayName: string): Promise<void> {
		await this.dependencies.database.run("UPDATE sources SET display_name = ? WHERE id = ?", [
			displayName,
			sourceId,
		]);
		this.publishChanges(sourceId, { displayName });
	}

	countDownloads(sourceId: string): Promise<number> {
		return queryCount(
			this.dependencies.database,
			`tracks WHERE ${formatDownloadFilter("done")} AND +source_id = ?`,
			[sourceId],
		);
	}

	/** Lists the children of `parent`, or the source's top directories for null. */
	listDirectories(sourceId: string, parent: SourceDirectory | null): Promise<SourceDirectory[]> {
		return this.useClient(sourceId, (client) => client.listDirectories(parent));
	}

	getScanDirectories(sourceId: string): Promise<ScanDirectory[]> {
		return readScanDirectories(this.dependencies.database, sourceId);
	}

	/** Replaces all choices for the source. They take effect with the next scan. */
	async saveScanDirectories(sourceId: string, directories: ScanDirectory[]): Promise<void> {
		const { database, events } = this.dependencies;
		await database.runTransaction((transaction) =>
			replaceScanDirectories(transaction, sourceId, directories),
		);
		events.emit("dataChanged", "scanDirectories");
	}

	getClient(sourceId: string): SourceClient {
		const { platform, pickedDirectories } = this.dependencies;
		const source = this.getSource(sourceId);
		if (!source) {
			throw new SourceError("notFound", `No source has id "${sourceId}".`);
		}
		const client =
			this.clients.get(sourceId) ?? createSourceClient(source, platform, pickedDirectories);
		this.clients.set(sourceId, client);
		return client;
	}

	/** Runs `operation`, and sets the status when it fails. Offline, it fails without a request. */
	async useClient<Result>(
		sourceId: string,
		operation: (client: SourceClient) => Promise<Result>,
	): Promise<Result> {
		const { networkType } = this.dependencies;
		if (sourceId !== LOCAL_SOURCE_ID && networkType.get() === "none") {
			throw new SourceError("unreachable", 'The network type is "none".');
		}
		try {
			return await operation(this.getClient(sourceId));
		} catch (error) {
			if (hasSourceErrorCode(error, "unauthorized")) {
				await this.saveStatus(sourceId, "needsAuth");
			} else if (hasSourceErrorCode(error, "unreachable") && networkType.get() !== "none") {
				await this.saveStatus(sourceId, "unreachable");
			}
			throw error;
		}
	}

	/** A running scan keeps the "scanning" status, and reports the stored one when it ends. */
	async saveStatus(sourceId: string, status: Exclude<SourceStatus, "scanning">): Promise<void> {
		if (this.getSource(sourceId)?.status === status) {
			return;
		}
		await this.dependencies.database.run("UPDATE sources SET status = ? WHERE id = ?", [
			status,
			sourceId,
		]);
		if (this.getSource(sourceId)?.status !== "scanning") {
			this.publishChanges(sourceId, { status });
		}
	}

	/** Changes the published source only, not the stored one. */
	publishChanges(sourceId: string, changes: Partial<Source>): void {
		this.list.set(
			this.list
				.get()
				.map((source) => (source.id === sourceId ? { ...source, ...changes } : source)),
		);
	}
}
