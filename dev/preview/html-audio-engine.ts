import type {
	AudioEngine,
	AudioPlayer,
	AudioPlayerEvent,
	AudioPlayerListener,
	AudioSource,
	StreamMetadata,
} from "~/core/platform/audio-engine";
import type { NetworkType } from "~/core/platform/device";
import type { ReadonlyValue } from "~/core/utilities/observable-value";

export interface HtmlAudioEngineOptions {
	networkType: ReadonlyValue<NetworkType>;
	/** Whether `url` is a file of the fake phone, which plays without a network. */
	isLocalUrl(url: string): boolean;
	/** An audio element reports no stream metadata, so this reads it until `signal` aborts. */
	watchMetadata?(
		url: string,
		listener: (metadata: StreamMetadata) => void,
		signal: AbortSignal,
	): void;
}

class HtmlAudioPlayer implements AudioPlayer {
	private readonly element = document.createElement("audio");
	private readonly lifetime = new AbortController();
	private shouldPlay = false;

	constructor(
		private readonly source: AudioSource,
		private readonly listener: AudioPlayerListener,
		private readonly options: HtmlAudioEngineOptions,
	) {
		const { signal } = this.lifetime;
		this.element.preload = "auto";
		// In the document, end-to-end tests can read the element's position.
		document.body.append(this.element);
		this.forwardElementEvents();
		signal.addEventListener(
			"abort",
			options.networkType.subscribe(() => this.applyNetworkType()),
		);
		this.load().catch(() => this.emit({ type: "failed" }));
		if (source.isLive) {
			const emitMetadata = (metadata: StreamMetadata): void =>
				this.emit({ type: "metadata", metadata });
			options.watchMetadata?.(source.url, emitMetadata, signal);
		}
	}

	play(): void {
		this.shouldPlay = true;
		this.applyNetworkType();
	}

	pause(): void {
		this.shouldPlay = false;
		this.element.pause();
	}

	seek(positionMs: number): void {
		this.element.currentTime = positionMs / 1000;
	}

	setVolume(volume: number): void {
		this.element.volume = volume;
	}

	release(): void {
		this.lifetime.abort();
		URL.revokeObjectURL(this.element.src);
		this.element.removeAttribute("src");
		// Loading without a source closes the connection.
		this.element.load();
		this.element.remove();
	}

	private get isDisconnected(): boolean {
		return this.options.networkType.get() === "none" && !this.options.isLocalUrl(this.source.url);
	}

	private emit(event: AudioPlayerEvent): void {
		if (!this.lifetime.signal.aborted) {
			this.listener(event);
		}
	}

	private forwardElementEvents(): void {
		const { element } = this;
		element.oncanplay = () => {
			const durationMs = Number.isFinite(element.duration) ? element.duration * 1000 : null;
			this.emit({ type: "bufferingChanged", isBuffering: this.isDisconnected });
			this.emit({ type: "loaded", durationMs });
		};
		element.ontimeupdate = () =>
			this.emit({ type: "progress", positionMs: element.currentTime * 1000 });
		element.onwaiting = () => this.emit({ type: "bufferingChanged", isBuffering: true });
		element.onplaying = () => this.emit({ type: "bufferingChanged", isBuffering: false });
		element.onended = () => this.emit({ type: "ended" });
		element.onerror = () => this.emit({ type: "failed" });
	}

	private async load(): Promise<void> {
		const { url, headers } = this.source;
		if (this.isDisconnected) {
			throw new Error("The network type is none.");
		}
		if (Object.keys(headers).length === 0) {
			this.element.src = url;
			return;
		}
		// An audio element cannot send headers.
		const response = await fetch(url, { headers, signal: this.lifetime.signal });
		if (!response.ok) {
			throw new Error(`The content request returned status ${response.status}.`);
		}
		this.element.src = URL.createObjectURL(await response.blob());
	}

	/** The browser stays online, so the stall of a remote source is simulated. */
	private applyNetworkType(): void {
		if (this.shouldPlay && this.isDisconnected) {
			this.element.pause();
			queueMicrotask(() => this.emit({ type: "bufferingChanged", isBuffering: true }));
		} else if (this.shouldPlay) {
			this.element.play().catch((error: DOMException) => {
				// The browser refuses audio before the first gesture. Other errors have their own event.
				if (error.name === "NotAllowedError") {
					this.emit({ type: "interrupted" });
				}
			});
		}
	}
}

export class HtmlAudioEngine implements AudioEngine {
	constructor(private readonly options: HtmlAudioEngineOptions) {}

	createPlayer(source: AudioSource, listener: AudioPlayerListener): AudioPlayer {
		return new HtmlAudioPlayer(source, listener, this.options);
	}
}
