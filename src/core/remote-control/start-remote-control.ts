import type { RemoteHost } from "../platform/remote-host";
import { runInBackground } from "../utilities/async";
import type { ReadonlyValue } from "../utilities/observable-value";
import { CommandHandler } from "./command-handler";
import { isOffline, type RemoteServices } from "./dependencies";
import { type NowPlayingSnapshot, remoteCommandSchema } from "./protocol";
import { RemoteError, type RemoteLabels } from "./remote-labels";
import { areSnapshotsEqual, SnapshotTracker } from "./snapshot-tracker";

function publishSnapshots(host: RemoteHost, snapshot: ReadonlyValue<NowPlayingSnapshot>): void {
	let previous: NowPlayingSnapshot | null = null;
	const publishSnapshot = (current: NowPlayingSnapshot): void => {
		// Widgets do not show the volume, and the system rations their updates.
		if (!previous || !areSnapshotsEqual({ ...previous, volume: current.volume }, current)) {
			host.updateWidgets(current);
		}
		host.updateWatch(current);
		previous = current;
	};
	publishSnapshot(snapshot.get());
	snapshot.subscribe(publishSnapshot);
}

/** Track changes are ignored: each play is one, and a reload resets the car's scroll position. */
function publishListChanges(host: RemoteHost, services: RemoteServices): void {
	services.events.on("dataChanged", (topic) => {
		if (topic === "playlists" || topic === "stations") {
			host.invalidateLists();
		}
	});
	let wasOffline = isOffline(services);
	services.networkType.subscribe(() => {
		if (wasOffline !== isOffline(services)) {
			wasOffline = !wasOffline;
			host.invalidateLists();
		}
	});
}

/** Accepts commands at once. Those that arrive before the services are ready wait, in order. */
export function startRemoteControl(
	host: RemoteHost,
	servicesPromise: Promise<RemoteServices>,
	labels: RemoteLabels,
): void {
	const handlerPromise = servicesPromise.then((services) => {
		const dependencies = { ...services, labels };
		const { snapshot } = new SnapshotTracker(dependencies);
		publishSnapshots(host, snapshot);
		publishListChanges(host, services);
		return new CommandHandler(dependencies, snapshot);
	});
	runInBackground("Starting remote control", handlerPromise);

	host.setCommandListener(async (command) => {
		try {
			return await (await handlerPromise).runCommand(remoteCommandSchema.parse(command));
		} catch (error) {
			if (error instanceof RemoteError) {
				return { errorMessage: labels.formatError(error.code, error.query) };
			}
			console.warn(`A remote command failed: ${error instanceof Error ? error.message : error}`);
			return { errorMessage: labels.formatError("unavailable", "") };
		}
	});
}
