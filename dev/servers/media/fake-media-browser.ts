import express, { type Request, type Response, Router } from "express";
import type { FakeProvider, FakeProviderOptions } from "../fake-provider";
import { sendContent } from "../send-content";
import { FakeCatalog, type FakeDirectory, type FakeTrack, hashMd5 } from "./fake-catalog";
import {
	describeAudioItem,
	describeDirectoryItem,
	describeLyrics,
	describeViews,
	getMediaSourceId,
	type ItemQuery,
	LYRICS_STREAM_INDEX,
	TICKS_PER_MS,
} from "./fake-media-browser-items";
import { FakeSessions, getParameter } from "./fake-media-browser-sessions";
import { FakeQuickConnect } from "./fake-quick-connect";
import { sendCover, sendTranscode } from "./media-responses";

const SERVER_INFO = {
	jellyfin: { ServerName: "Living Room", Version: "10.11.0", ProductName: "Jellyfin Server" },
	emby: { ServerName: "Studio", Version: "4.9.1.0" },
};

export interface FakeJellyfin extends FakeProvider {
	quickConnect: FakeQuickConnect;
}

function selectItems(request: Request, parent: FakeDirectory): (FakeDirectory | FakeTrack)[] {
	if (getParameter(request, "Recursive") === "true") {
		return getParameter(request, "IncludeItemTypes") === "Audio" ? parent.allTracks : [];
	}
	const isDirectoryQuery = getParameter(request, "IsFolder") === "true";
	return isDirectoryQuery ? parent.children : [...parent.children, ...parent.tracks];
}

function sendItems(request: Request, response: Response, query: ItemQuery): void {
	const parent = query.index.directoriesById.get(getParameter(request, "ParentId") ?? "");
	if (!parent) {
		response.status(400).type("text").send("Error processing request.");
		return;
	}
	const items = selectItems(request, parent);
	const StartIndex = Number(getParameter(request, "StartIndex") ?? 0);
	const Items = items
		.slice(StartIndex, StartIndex + Number(getParameter(request, "Limit") ?? items.length))
		.map((item) =>
			"tags" in item ? describeAudioItem(item, query) : describeDirectoryItem(item, query),
		);
	response.json({ Items, TotalRecordCount: items.length, StartIndex });
}

function createLibraryRouter(
	provider: ItemQuery["provider"],
	catalog: FakeCatalog,
	sessions: FakeSessions,
): Router {
	const router = Router().use(sessions.requireToken);
	const isEmby = provider === "emby";
	router.param("userId", (_request, response, next, userId) =>
		userId === sessions.userId ? next() : response.sendStatus(403),
	);
	router.param("trackId", (_request, response, next, trackId) => {
		response.locals.track = catalog.getIndex().tracksById.get(trackId);
		return response.locals.track ? next() : response.sendStatus(404);
	});
	router.get(isEmby ? "/Users/:userId/Views" : "/UserViews", (_request, response) =>
		response.json(describeViews(catalog.getIndex())),
	);
	router.get(isEmby ? "/Users/:userId/Items" : "/Items", (request, response) => {
		const fields = getParameter(request, "Fields")?.split(",") ?? [];
		sendItems(request, response, { provider, index: catalog.getIndex(), fields });
	});
	router.get("/Audio/:trackId/stream", (request, response) =>
		getParameter(request, "Static") === "true"
			? sendContent(request, response, response.locals.track)
			: response.sendStatus(400),
	);
	router.get("/Audio/:trackId/stream.mp3", (request, response) =>
		sendTranscode(response, response.locals.track.bytes, {
			bitrateKbps: Number(getParameter(request, "AudioBitRate") ?? 128_000) / 1000,
			startSeconds: Number(getParameter(request, "StartTimeTicks") ?? 0) / TICKS_PER_MS / 1000,
		}),
	);
	router.get("/Items/:itemId/Images/Primary", (request, response) => {
		const { albumsById, tracksById } = catalog.getIndex();
		const { itemId } = request.params;
		const cover = (albumsById.get(itemId) ?? tracksById.get(itemId))?.cover;
		return cover ? sendCover(response, cover) : response.sendStatus(404);
	});
	const lyricsPath: string = isEmby
		? `/Items/:trackId/:sourceId/Subtitles/${LYRICS_STREAM_INDEX}/Stream.js`
		: "/Audio/:trackId/Lyrics";
	router.get(lyricsPath, (request, response) => {
		const track: FakeTrack = response.locals.track;
		return track.lyricsText && (!isEmby || request.params.sourceId === getMediaSourceId(track))
			? response.json(describeLyrics(track.lyricsText, provider))
			: response.sendStatus(404);
	});
	return router;
}

function createFakeServer(
	provider: ItemQuery["provider"],
	catalog: FakeCatalog,
	sessions: FakeSessions,
	extraRouter: Router = Router(),
): FakeProvider {
	const router = Router().use(express.json(), extraRouter);
	router.get("/System/Info/Public", (_request, response) =>
		response.json({ Id: hashMd5(provider), ...SERVER_INFO[provider] }),
	);
	router.post("/Users/AuthenticateByName", sessions.requireClient, (request, response) =>
		sessions.isLoginValid(request.body?.Username, request.body?.Pw)
			? response.json(sessions.createSession())
			: response.status(401).type("text").send("Error processing request."),
	);
	router.use(createLibraryRouter(provider, catalog, sessions));
	return {
		routers: { [provider]: router },
		// A token lasts until it is revoked.
		expireTokens: () => undefined,
		revokeAccess: () => sessions.revokeAll(),
	};
}

export function createFakeEmby({ library, login }: FakeProviderOptions): FakeProvider {
	return createFakeServer("emby", new FakeCatalog(library), new FakeSessions("emby", login));
}

export function createFakeJellyfin({ library, login }: FakeProviderOptions): FakeJellyfin {
	const sessions = new FakeSessions("jellyfin", login);
	const quickConnect = new FakeQuickConnect(sessions);
	const catalog = new FakeCatalog(library);
	return { ...createFakeServer("jellyfin", catalog, sessions, quickConnect.router), quickConnect };
}
