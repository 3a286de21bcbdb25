import pLimit from "p-limit";
import type { ReadonlyValue } from "../utilities/observable-value";
import { loadArtworkUri } from "./artwork";
import { BrowseTree } from "./browse-tree";
import type { RemoteDependencies } from "./dependencies";
import { findCandidates } from "./find-candidates";
import { isBrowsableNode, parseMediaId } from "./media-node";
import { playNode } from "./play-node";
import type { NowPlayingSnapshot, RemoteCommand, RemoteResponse } from "./protocol";
import { RemoteError } from "./remote-labels";
import { VoiceResolver } from "./voice-resolver";

const SEARCH_LIMIT_PER_KIND = 10;

/** Runs the commands of every surface. */
export class CommandHandler {
	private readonly browseTree: BrowseTree;
	private readonly voiceResolver: VoiceResolver;
	/** Keeps "pause" from overtaking a "play" that still reads the database. */
	private readonly limitPlaybackChanges = pLimit(1);

	constructor(
		private readonly dependencies: RemoteDependencies,
		private readonly snapshot: ReadonlyValue<NowPlayingSnapshot>,
	) {
		this.browseTree = new BrowseTree(dependencies);
		this.voiceResolver = new VoiceResolver(dependencies);
	}

	async runCommand(command: RemoteCommand): Promise<RemoteResponse> {
		const { dependencies } = this;
		const { playback } = dependencies;
		switch (command.type) {
			case "browse":
				return this.listChildren(command.mediaId, command.maxItemCount);
			case "search": {
				const options = { limit: SEARCH_LIMIT_PER_KIND, nodeType: "trackList" } as const;
				const candidates = await findCandidates(dependencies, command.query, options);
				return { items: candidates.map(({ item }) => item) };
			}
			case "loadArtwork":
				return { artworkUri: await loadArtworkUri(dependencies, command.artworkId) };
			case "resolveVoice":
				return { items: [await this.voiceResolver.resolve(command)] };
			case "getSnapshot":
				return { snapshot: this.snapshot.get() };
			case "playVoice":
				return this.changePlayback(async () =>
					this.playMedia((await this.voiceResolver.resolve(command)).mediaId),
				);
			case "playMedia":
				return this.changePlayback(() => this.playMedia(command.mediaId));
			case "play":
				return this.changePlayback(() => playNode(dependencies, { type: "resume" }));
			case "setVolume":
				return this.changePlayback(() => playback.setVolume(command.volume));
			default: {
				const { type } = command;
				return this.changePlayback(() => playback[type]());
			}
		}
	}

	private changePlayback(change: () => Promise<void> | void): Promise<RemoteResponse> {
		return this.limitPlaybackChanges(async () => {
			await change();
			return { snapshot: this.snapshot.get() };
		});
	}

	private async listChildren(mediaId: string, maxItemCount?: number): Promise<RemoteResponse> {
		const node = parseMediaId(mediaId);
		const items = isBrowsableNode(node)
			? await this.browseTree.listChildren(node, maxItemCount)
			: [];
		if (items.length === 0) {
			throw new RemoteError("emptyList");
		}
		return { items };
	}

	private playMedia(mediaId: string): Promise<void> {
		const node = parseMediaId(mediaId);
		if (isBrowsableNode(node)) {
			throw new RemoteError("unavailable");
		}
		return playNode(this.dependencies, node);
	}
}
