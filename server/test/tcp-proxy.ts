import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

export interface TcpProxy {
	/** `targetUrl` with the proxy's host and port. */
	url: string;
	/** Drops the open connections and refuses new ones. */
	stop(): Promise<void>;
	restart(): Promise<void>;
}

export async function startDatabaseProxy(targetUrl: string): Promise<TcpProxy> {
	const target = new URL(targetUrl);
	const sockets = new Set<Socket>();
	const server = createServer((socket) => {
		sockets.add(socket);
		const upstream = connect(Number(target.port || 5432), target.hostname);
		pipeline(socket, upstream, socket, () => sockets.delete(socket));
	});

	async function listen(port: number): Promise<void> {
		await once(server.listen(port, "127.0.0.1"), "listening");
	}

	async function stop(): Promise<void> {
		const closed = once(server.close(), "close");
		for (const socket of sockets) {
			socket.destroy();
		}
		await closed;
	}

	await listen(0);
	const { port } = server.address() as AddressInfo;
	const url = new URL(targetUrl);
	url.host = `127.0.0.1:${port}`;
	return { url: url.href, stop, restart: () => listen(port) };
}
