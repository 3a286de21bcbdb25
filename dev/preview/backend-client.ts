import { decode, encode } from "@msgpack/msgpack";
import {
	BACKEND_URL_STORAGE_KEY,
	CALL_CONTENT_TYPE,
	type CallReply,
	DEFAULT_BACKEND_PORT,
} from "./preview-protocol";

export const backendUrl =
	localStorage.getItem(BACKEND_URL_STORAGE_KEY) ?? `http://127.0.0.1:${DEFAULT_BACKEND_PORT}`;

/** Calls a method of an adapter on the device server. */
export async function callBackend<Result>(
	adapter: string,
	method: string,
	...parameters: unknown[]
): Promise<Result> {
	const response = await fetch(`${backendUrl}/call/${adapter}/${method}`, {
		method: "POST",
		headers: { "Content-Type": CALL_CONTENT_TYPE },
		body: encode(parameters).slice(),
	});
	const reply = decode(await response.arrayBuffer()) as CallReply;
	if ("errorMessage" in reply) {
		throw new Error(reply.errorMessage);
	}
	// The copy gives bytes a buffer of their own, as the native modules do.
	return (reply.value instanceof Uint8Array ? reply.value.slice() : reply.value) as Result;
}

/** Returns an adapter whose methods run on the device server, apart from `localMethods`. */
export function createRemoteAdapter<Adapter extends object>(
	name: string,
	localMethods: Partial<Adapter>,
): Adapter {
	return new Proxy(localMethods, {
		get: (target, method) =>
			Reflect.get(target, method) ??
			((...parameters: unknown[]) => callBackend(name, String(method), ...parameters)),
	}) as Adapter;
}
