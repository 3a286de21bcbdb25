import type { IncomingHttpHeaders } from "node:http";
import express, { type Express, type RequestHandler, type Router } from "express";
import type { CloudProvider, ServerProvider } from "~/core/models/source";
import { FAKE_CLOUD_DRIVES } from "./cloud/fake-cloud-drives";
import type { FakeLibrary } from "./fake-library";
import { type FakeProvider, TEST_LOGIN } from "./fake-provider";
import { allowLoopbackOrigins, listenOnLoopback, type RunningServer } from "./listen";
import { FAKE_MEDIA_SERVERS } from "./media/fake-media-servers";
import { FakeRadio } from "./radio/fake-radio";

export type RemoteProvider = CloudProvider | ServerProvider;

export interface RecordedRequest {
	method: string;
	/** The path and the query. */
	url: string;
	headers: IncomingHttpHeaders;
}

const FAKE_FACTORIES = { ...FAKE_CLOUD_DRIVES, ...FAKE_MEDIA_SERVERS };
const MAX_RECORDED_REQUEST_COUNT = 50_000;
const SLOW_LINK_BYTES_PER_SECOND = 24_000;

/** All ten fake providers on one loopback port, with shared faults and a request log. */
export class FakeProvidersServer {
	readonly requests: RecordedRequest[] = [];
	readonly login = { ...TEST_LOGIN };
	readonly faults = { isUnreachable: false, isUnauthorized: false, isSlow: false, latencyMs: 0 };
	readonly radio: FakeRadio;
	/** Runs before the providers. It answers the request itself, or calls `next`. */
	interceptor: RequestHandler | null = null;
	private readonly libraries = new Map<string, FakeLibrary>();
	private readonly providers = new Map<string, FakeProvider>();

	private constructor(
		private readonly app: Express,
		private readonly server: RunningServer,
	) {
		app.use(allowLoopbackOrigins);
		app.use(this.applyFaults);
		this.radio = new FakeRadio(`${server.url}/radio`);
		this.mountRouter("radio", this.radio.router);
		for (const [provider, createFake] of Object.entries(FAKE_FACTORIES)) {
			const library: FakeLibrary = { files: [] };
			const fake = createFake({ library, login: this.login, origin: server.url });
			this.libraries.set(provider, library);
			this.providers.set(provider, fake);
			for (const [segment, router] of Object.entries(fake.routers)) {
				this.mountRouter(segment, router);
			}
		}
	}

	static async start(port?: number): Promise<FakeProvidersServer> {
		const app = express().disable("etag");
		return new FakeProvidersServer(app, await listenOnLoopback(app, port));
	}

	get url(): string {
		return this.server.url;
	}

	getLibrary(provider: RemoteProvider): FakeLibrary {
		return this.libraries.get(provider) as FakeLibrary;
	}

	getProvider(provider: RemoteProvider): FakeProvider {
		return this.providers.get(provider) as FakeProvider;
	}

	mountRouter(segment: string, router: Router): void {
		this.app.use(`/${segment}`, router);
	}

	close(): Promise<void> {
		return this.server.close();
	}

	private readonly applyFaults: RequestHandler = (request, response, next) => {
		if (this.requests.length < MAX_RECORDED_REQUEST_COUNT) {
			this.requests.push({ method: request.method, url: request.url, headers: request.headers });
		}
		if (this.faults.isUnreachable) {
			request.socket.destroy();
			return;
		}
		if (this.faults.isUnauthorized) {
			response.sendStatus(401);
			return;
		}
		if (this.faults.isSlow) {
			response.locals.contentFaults = { bytesPerSecond: SLOW_LINK_BYTES_PER_SECOND };
		}
		const handleRequest = (): unknown =>
			this.interceptor ? this.interceptor(request, response, next) : next();
		if (this.faults.latencyMs > 0) {
			setTimeout(handleRequest, this.faults.latencyMs);
		} else {
			handleRequest();
		}
	};
}
