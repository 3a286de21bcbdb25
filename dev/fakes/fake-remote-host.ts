import type { RemoteCommandListener, RemoteHost } from "~/core/platform/remote-host";
import {
	type BrowseItem,
	type NowPlayingSnapshot,
	type RemoteCommand,
	type RemoteResponse,
	ROOT_MEDIA_ID,
} from "~/core/remote-control/protocol";

/** Acts as the car, the widgets, the watch and the voice assistant. */
export class FakeRemoteHost implements RemoteHost {
	readonly widgetSnapshots: NowPlayingSnapshot[] = [];
	readonly watchSnapshots: NowPlayingSnapshot[] = [];
	invalidationCount = 0;
	listener: RemoteCommandListener = () => Promise.reject(new Error("No listener is set."));

	setCommandListener(listener: RemoteCommandListener): void {
		this.listener = listener;
	}

	updateWidgets(snapshot: NowPlayingSnapshot): void {
		this.widgetSnapshots.push(snapshot);
	}

	updateWatch(snapshot: NowPlayingSnapshot): void {
		this.watchSnapshots.push(snapshot);
	}

	invalidateLists(): void {
		this.invalidationCount += 1;
	}

	sendCommand(command: RemoteCommand): Promise<RemoteResponse> {
		return this.listener(command);
	}

	/** Returns the item that is reached from the root through the items with these titles. */
	async findItem(...titles: string[]): Promise<BrowseItem> {
		const item = (await this.listItems(...titles.slice(0, -1))).find(
			({ title }) => title === titles.at(-1),
		);
		if (!item) {
			throw new Error(`No item has the path "${titles.join(" > ")}".`);
		}
		return item;
	}

	async listItems(...titles: string[]): Promise<BrowseItem[]> {
		const mediaId = titles.length === 0 ? ROOT_MEDIA_ID : (await this.findItem(...titles)).mediaId;
		return (await this.sendCommand({ type: "browse", mediaId })).items ?? [];
	}

	async listTitles(...titles: string[]): Promise<string[]> {
		return (await this.listItems(...titles)).map(({ title }) => title);
	}

	async playItem(...titles: string[]): Promise<RemoteResponse> {
		const { mediaId } = await this.findItem(...titles);
		return this.sendCommand({ type: "playMedia", mediaId });
	}
}
