import { LOCAL_SOURCE_ID, type Source } from "../models/source";
import type { Platform } from "../platform";
import type { NetworkType } from "../platform/device";
import { runInBackground } from "../utilities/async";
import type { ReadonlyValue } from "../utilities/observable-value";
import type { LocalLibrary } from "./local/local-library";
import type { Scanner } from "./scanner/scanner";
import { SourceError } from "./source-error";
import type { SourceService } from "./source-service";

/** The phone is rescanned for new files at most this often without the user's request. */
const LOCAL_RESCAN_INTERVAL_MS = 10 * 60_000;

interface SourceRefreshDependencies {
	platform: Pick<Platform, "appLifecycle" | "clock">;
	networkType: ReadonlyValue<NetworkType>;
	sources: SourceService;
	scanner: Scanner;
	localLibrary: LocalLibrary;
}

/** Brings sources up to date at launch, on each foreground and when the network returns. */
export function startSourceRefresh(dependencies: SourceRefreshDependencies): void {
	const { platform, networkType, sources, scanner, localLibrary } = dependencies;

	async function refreshPhone(): Promise<void> {
		const previousPermission = localLibrary.permission.get();
		await localLibrary.refreshPermission();
		await localLibrary.includeDefaultDirectories();
		const phone = sources.getSource(LOCAL_SOURCE_ID);
		if (!phone?.lastScanAt || phone.status === "scanning") {
			return;
		}
		const isOutdated = platform.clock.now() - phone.lastScanAt >= LOCAL_RESCAN_INTERVAL_MS;
		if (isOutdated || localLibrary.permission.get() !== previousPermission) {
			await scanner.scan(LOCAL_SOURCE_ID);
		}
	}

	async function refreshSource(source: Source): Promise<void> {
		const isOffline = source.kind !== "local" && networkType.get() === "none";
		if (isOffline || source.status === "needsAuth") {
			return;
		}
		if (await scanner.isInterrupted(source.id)) {
			await scanner.scan(source.id);
		} else if (source.status === "unreachable") {
			await retrySource(source);
		}
	}

	async function retrySource(source: Source): Promise<void> {
		const [directory = null] = await sources.getScanDirectories(source.id);
		try {
			// A drive's top directory is known without a request, and a server's is not.
			await sources.listDirectories(source.id, source.kind === "cloud" ? directory : null);
			await sources.saveStatus(source.id, "connected");
		} catch (error) {
			if (!(error instanceof SourceError)) {
				throw error;
			}
		}
	}

	function refreshSources(): void {
		for (const source of sources.list.get()) {
			runInBackground(`Refreshing source "${source.id}"`, refreshSource(source));
		}
	}

	function refreshAll(): void {
		runInBackground("Refreshing the phone's source", refreshPhone());
		refreshSources();
	}

	platform.appLifecycle.subscribeToForeground(refreshAll);
	networkType.subscribe(refreshSources);
	refreshAll();
}
