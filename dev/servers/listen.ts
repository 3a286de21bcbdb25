import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import cors from "cors";

/** Lets the preview, and no other site, read the responses. */
export const allowLoopbackOrigins = cors({
	origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
	exposedHeaders: "*",
	maxAge: 3600,
});

export interface RunningServer {
	url: string;
	close(): Promise<void>;
}

/** Listens on loopback. Port 0 takes a free port. */
export async function listenOnLoopback(
	listener: RequestListener,
	port = 0,
): Promise<RunningServer> {
	const server = createServer(listener).listen(port, "127.0.0.1");
	await once(server, "listening");
	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		close: async () => {
			server.close();
			server.closeAllConnections();
			await once(server, "close");
		},
	};
}
