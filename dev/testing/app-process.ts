import { isPromise } from "node:util/types";

/** The adapter methods that change stored data. */
const WRITE_METHODS = new Set([
	"run",
	"executeScript",
	"set",
	"remove",
	"writeBytes",
	"moveFile",
	"deleteFile",
]);

function createEndlessPromise(): Promise<never> {
	return new Promise(() => undefined);
}

/** One run of the app. After a kill, no adapter call returns and no callback is delivered. */
export class AppProcess {
	isKilled = false;
	writeCount = 0;
	/** Runs before each write, and may kill the process to prevent that write. */
	beforeWrite: (() => void) | null = null;

	guardAdapter<Adapter extends object>(adapter: Adapter): Adapter {
		return new Proxy(adapter, {
			get: (target, property) => {
				const member: unknown = Reflect.get(target, property);
				return typeof member === "function"
					? (...parameters: unknown[]): unknown =>
							this.callMethod(String(property), member.bind(target), parameters)
					: member;
			},
		});
	}

	private callMethod(
		name: string,
		method: (...parameters: unknown[]) => unknown,
		parameters: unknown[],
	): unknown {
		if (WRITE_METHODS.has(name) && !this.isKilled) {
			this.writeCount++;
			this.beforeWrite?.();
		}
		if (this.isKilled) {
			return createEndlessPromise();
		}
		const result = method(...parameters.map((parameter) => this.guardCallback(parameter)));
		return isPromise(result)
			? result.finally(() => (this.isKilled ? createEndlessPromise() : undefined))
			: result;
	}

	private guardCallback(parameter: unknown): unknown {
		return typeof parameter === "function"
			? (...values: unknown[]): unknown => (this.isKilled ? undefined : parameter(...values))
			: parameter;
	}
}
