import { availableParallelism } from "node:os";
import { extname } from "node:path";
import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import { Piscina } from "piscina";
import type * as worker from "./matching.worker.js";

type Tasks = typeof worker;

const IDLE_TIMEOUT_MS = 10 * 60_000;

/** Runs the exports of matching.worker in worker threads, which start on first use. */
@Injectable()
export class MatchingWorkerPool implements OnApplicationShutdown {
	private readonly pool = new Piscina({
		// The extension is .js in a build and .ts when the sources run directly.
		filename: new URL(`./matching.worker${extname(import.meta.url)}`, import.meta.url).href,
		minThreads: 0,
		maxThreads: availableParallelism(),
		idleTimeout: IDLE_TIMEOUT_MS,
	});

	runTask<Name extends keyof Tasks>(
		name: Name,
		input: Parameters<Tasks[Name]>[0],
	): Promise<ReturnType<Tasks[Name]>> {
		return this.pool.run(input, { name });
	}

	onApplicationShutdown(): Promise<void> {
		return this.pool.destroy();
	}
}
