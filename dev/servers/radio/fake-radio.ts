import { performance } from "node:perf_hooks";
import { setTimeout as delay } from "node:timers/promises";
import { type Request, type Response, Router } from "express";
import { type IcyFields, IcyWriter, METADATA_INTERVAL_BYTES } from "./icy-writer";
import { loadRadioProgram, type ProgramItem } from "./radio-program";

/** The demo music has a low bit rate, and a browser starts only after some tens of kilobytes. */
const BURST_DURATION_MS = 60_000;
const SEND_INTERVAL_MS = 200;

/** Returns the item that plays `positionMs` into the repeating program, and the offset within it. */
function findItem(program: ProgramItem[], positionMs: number): [ProgramItem, number] {
	let offsetMs = positionMs % program.reduce((sum, item) => sum + item.durationMs, 0);
	for (const item of program) {
		if (offsetMs < item.durationMs) {
			return [item, offsetMs];
		}
		offsetMs -= item.durationMs;
	}
	throw new Error(`The program has no item at positionMs=${positionMs}.`);
}

function readAudio(program: ProgramItem[], startMs: number, endMs: number): Buffer {
	const [{ audio, durationMs }, offsetMs] = findItem(program, startMs);
	const lengthMs = Math.min(endMs - startMs, durationMs - offsetMs);
	const toByteOffset = (timeMs: number): number => Math.floor((audio.length * timeMs) / durationMs);
	const bytes = audio.subarray(toByteOffset(offsetMs), toByteOffset(offsetMs + lengthMs));
	return startMs + lengthMs < endMs
		? Buffer.concat([bytes, readAudio(program, startMs + lengthMs, endMs)])
		: bytes;
}

/**
 * An Icecast-style server. `streams/NAME` plays the demo program for any name, and
 * `playlists/NAME.m3u` or `.pls` points to that stream. The stream "unavailable" always fails, and
 * the playlist "empty" has no entry.
 */
export class FakeRadio {
	readonly router = Router();
	/** False makes every new stream request fail. */
	isAvailable = true;
	/** Replaces the program's titles and covers. */
	fields: IcyFields | null = null;
	private readonly listeners = new Set<Response>();
	private program: Promise<ProgramItem[]> | null = null;

	/** `url` is the address at which `router` is mounted. */
	constructor(readonly url: string) {
		this.router.get("/streams/:name", (request, response) => this.sendStream(request, response));
		this.router.get("/playlists/:name.:format", ({ params: { name, format } }, response) => {
			const entry = name === "empty" ? "" : this.getStreamUrl(name);
			const text = format === "pls" ? `[playlist]\nFile1=${entry}\n` : `#EXTM3U\n${entry}\n`;
			response.type(format === "pls" ? "audio/x-scpls" : "audio/x-mpegurl").send(text);
		});
		this.router.get("/covers/:index.jpg", async (request, response) => {
			const cover = (await this.getProgram())[Number(request.params.index)]?.cover;
			response.type("jpeg");
			response.status(cover ? 200 : 404).end(cover);
		});
	}

	get listenerCount(): number {
		return this.listeners.size;
	}

	getStreamUrl(name: string): string {
		return `${this.url}/streams/${encodeURIComponent(name)}`;
	}

	getCoverUrl(itemIndex: number): string {
		return `${this.url}/covers/${itemIndex}.jpg`;
	}

	/** Resets every open stream, as a restart of the station does. */
	dropListeners(): void {
		for (const response of this.listeners) {
			response.destroy();
		}
	}

	private getProgram(): Promise<ProgramItem[]> {
		this.program ??= loadRadioProgram();
		return this.program;
	}

	private async sendStream(request: Request<{ name: string }>, response: Response): Promise<void> {
		if (!this.isAvailable || request.params.name === "unavailable") {
			response.sendStatus(503);
			return;
		}
		this.listeners.add(response);
		response.on("close", () => this.listeners.delete(response));
		response.set({ "Content-Type": "audio/mpeg", "Cache-Control": "no-store" });
		const icyWriter = request.get("Icy-MetaData") === "1" ? new IcyWriter() : null;
		if (icyWriter) {
			response.set("icy-metaint", String(METADATA_INTERVAL_BYTES));
		}
		const program = await this.getProgram();
		// Each station starts with another item, so a change of station is audible.
		const startMs = program
			.slice(0, request.params.name.length % program.length)
			.reduce((sum, item) => sum + item.durationMs, 0);
		const connectedAt = performance.now();
		let sentMs = startMs;
		while (!response.destroyed) {
			const heardMs = startMs + Math.floor(performance.now() - connectedAt);
			const audio = readAudio(program, sentMs, heardMs + BURST_DURATION_MS);
			sentMs = heardMs + BURST_DURATION_MS;
			response.write(icyWriter?.interleave(audio, this.getFields(program, heardMs)) ?? audio);
			await delay(SEND_INTERVAL_MS);
		}
	}

	private getFields(program: ProgramItem[], positionMs: number): IcyFields {
		const [item] = findItem(program, positionMs);
		const url = item.cover ? this.getCoverUrl(program.indexOf(item)) : "";
		return this.fields ?? { title: item.streamTitle, url };
	}
}
