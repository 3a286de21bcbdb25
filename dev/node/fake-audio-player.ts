import { readFile } from "node:fs/promises";
import type { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { fileURLToPath } from "node:url";
import type { AxiosResponse } from "axios";
import { parseBuffer } from "music-metadata";
import type {
	AudioPlayer,
	AudioPlayerEvent,
	AudioPlayerListener,
	AudioSource,
} from "~/core/platform/audio-engine";
import type { NetworkMonitor } from "~/core/platform/device";
import { createNodeHttpClient } from "./create-node-http-client";

interface ReceivedContent {
	bytes: Uint8Array;
	/** Null when the response states no length. */
	declaredSizeBytes: number | null;
}

/** The containers and codecs that ExoPlayer does not decode, as music-metadata names them. */
const UNDECODABLE_PATTERN = /ASF|AIFF|ALAC/i;

/** Keeps the bytes that arrive before a connection reset. */
async function readUntilClosed(body: Readable): Promise<Uint8Array> {
	const chunks: Uint8Array[] = [];
	await finished(body.on("data", (chunk) => chunks.push(chunk))).catch(() => undefined);
	return Buffer.concat(chunks);
}

/** Loads its source for real, and plays only when FakeAudioEngine advances it. */
export class FakeAudioPlayer implements AudioPlayer {
	state: "loading" | "ready" | "stalled" | "ended" | "failed" | "released" = "loading";
	shouldPlay = false;
	positionMs = 0;
	volume = 1;
	private durationMs: number | null = null;
	/** Where the received audio ends. */
	private receivedMs = Number.POSITIVE_INFINITY;
	private isIncomplete = false;
	private readonly connection = new AbortController();

	constructor(
		readonly source: AudioSource,
		private readonly listener: AudioPlayerListener,
		private readonly networkMonitor: NetworkMonitor,
	) {
		void this.load();
	}

	get isAudible(): boolean {
		return this.shouldPlay && this.state === "ready";
	}

	play(): void {
		this.assertUnreleased();
		this.shouldPlay = true;
	}

	pause(): void {
		this.assertUnreleased();
		this.shouldPlay = false;
	}

	/** As on a phone, a seek before the load is lost, and a source without a length restarts. */
	seek(positionMs: number): void {
		this.assertUnreleased();
		if (this.state !== "loading") {
			this.positionMs = Math.min(positionMs, this.durationMs ?? 0);
		}
	}

	setVolume(volume: number): void {
		this.assertUnreleased();
		this.volume = volume;
	}

	release(): void {
		this.assertUnreleased();
		this.state = "released";
		this.connection.abort();
	}

	emit(event: AudioPlayerEvent): void {
		if (this.state !== "released") {
			this.listener(event);
		}
	}

	advance(stepMs: number): void {
		this.positionMs = Math.min(
			this.positionMs + stepMs,
			Math.max(this.receivedMs, this.positionMs),
		);
		this.emit({ type: "progress", positionMs: this.positionMs });
		if (this.isAudible && this.positionMs >= this.receivedMs) {
			this.finish(this.isIncomplete ? "failed" : "ended");
		}
	}

	/** The connection stops delivering, without an error. */
	stall(): void {
		this.state = "stalled";
		this.emit({ type: "bufferingChanged", isBuffering: true });
	}

	/** Requests the URL again, as a player does after the system closed its idle connection. */
	async reconnect(): Promise<void> {
		this.stall();
		await this.load();
	}

	private assertUnreleased(): void {
		if (this.state === "released") {
			throw new Error("react-native-video throws when a released player is used.");
		}
	}

	private finish(state: "ended" | "failed"): void {
		if (this.state !== "released") {
			this.state = state;
			this.emit({ type: state });
		}
	}

	private async load(): Promise<void> {
		try {
			if (this.source.isLive) {
				await this.receiveLiveStream();
			} else {
				await this.measureContent(await this.receiveContent());
				this.reportLoaded();
			}
		} catch {
			this.finish("failed");
		}
	}

	private reportLoaded(): void {
		if (this.state !== "released") {
			this.state = "ready";
			this.emit({ type: "bufferingChanged", isBuffering: false });
			this.emit({ type: "loaded", durationMs: this.durationMs });
		}
	}

	/** Under jest-expo the global fetch is a stub, so screen tests need Node's own HTTP client. */
	private sendRequest(): Promise<AxiosResponse<Readable>> {
		const { url, headers } = this.source;
		return createNodeHttpClient(this.networkMonitor).get(url, {
			headers,
			responseType: "stream",
			signal: this.connection.signal,
		});
	}

	private async receiveLiveStream(): Promise<void> {
		const response = await this.sendRequest();
		if (!/audio|ogg|mpegurl|octet-stream/i.test(String(response.headers["content-type"]))) {
			throw new Error("The live stream's content type is not audio.");
		}
		this.reportLoaded();
		await finished(response.data.resume());
		this.finish("ended");
	}

	private async receiveContent(): Promise<ReceivedContent> {
		if (this.source.url.startsWith("file:")) {
			const bytes = await readFile(fileURLToPath(this.source.url));
			return { bytes, declaredSizeBytes: bytes.length };
		}
		const response = await this.sendRequest();
		const declaredSizeBytes = Number(response.headers["content-length"]) || null;
		return { bytes: await readUntilClosed(response.data), declaredSizeBytes };
	}

	private async measureContent({ bytes, declaredSizeBytes }: ReceivedContent): Promise<void> {
		const { format } = await parseBuffer(bytes, undefined, { duration: true, skipCovers: true });
		if (!format.duration || UNDECODABLE_PATTERN.test(`${format.container} ${format.codec}`)) {
			throw new Error(`The player cannot decode container=${format.container}.`);
		}
		if (declaredSizeBytes === null) {
			// Without a length, a closed connection looks like the end.
			this.receivedMs = (bytes.length * 8000) / (format.bitrate ?? 0);
		} else {
			this.durationMs = Math.round(format.duration * 1000);
			this.receivedMs = (this.durationMs * bytes.length) / declaredSizeBytes;
			this.isIncomplete = bytes.length < declaredSizeBytes;
		}
	}
}
