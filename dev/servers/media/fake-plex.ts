import { type Request, type Response, Router } from "express";
import type { FakeProvider, FakeProviderOptions } from "../fake-provider";
import { sendContent } from "../send-content";
import { FakeCatalog, type FakeDirectory } from "./fake-catalog";
import { describeAlbum, describeLyrics, describeTrack } from "./fake-plex-items";
import { FakePlexTv, getPlexValue, MACHINE_IDENTIFIER, sendPlexBody } from "./fake-plex-tv";
import { getQueryText, sendCover, sendTranscode } from "./media-responses";

const METADATA_PATH_PATTERN = /^\/library\/metadata\/(\d+)/;

export interface FakePlex extends FakeProvider {
	plexTv: FakePlexTv;
}

function sendContainer(request: Request, response: Response, MediaContainer: object): void {
	sendPlexBody(request, response, { MediaContainer });
}

function sendPage<Item>(
	request: Request,
	response: Response,
	items: Item[],
	describeItem: (item: Item) => object,
): void {
	const offset = Number(getPlexValue(request, "X-Plex-Container-Start") ?? 0);
	const limit = Number(getPlexValue(request, "X-Plex-Container-Size") ?? items.length);
	const page = items.slice(offset, offset + limit).map(describeItem);
	const Metadata = page.length > 0 ? page : undefined;
	sendContainer(request, response, {
		size: page.length,
		totalSize: items.length,
		offset,
		Metadata,
	});
}

function getMetadataId(request: Request, parameterName: string): string {
	return METADATA_PATH_PATTERN.exec(getQueryText(request, parameterName) ?? "")?.[1] ?? "";
}

function createSectionsRouter(catalog: FakeCatalog): Router {
	const router = Router();
	router.param("sectionKey", (_request, response, next, sectionKey) => {
		response.locals.section = catalog.getIndex().top.children.find(({ id }) => id === sectionKey);
		return response.locals.section ? next() : response.sendStatus(404);
	});
	router.get("/", (request, response) => {
		const { children } = catalog.getIndex().top;
		const sections = children.map(({ id, name }) => ({ key: id, title: name, type: "artist" }));
		const Directory = [{ key: "1", title: "Movies", type: "movie" }, ...sections];
		sendContainer(request, response, { size: Directory.length, Directory });
	});
	router.get("/:sectionKey/all", (request, response) => {
		const index = catalog.getIndex();
		const section: FakeDirectory = response.locals.section;
		if (request.query.type === "10") {
			sendPage(request, response, section.allTracks, (track) => describeTrack(track, index));
		} else if (request.query.type === "9") {
			sendPage(request, response, [...index.albumsById], describeAlbum);
		} else {
			response.sendStatus(400);
		}
	});
	router.get("/:sectionKey/folder", (request, response) => {
		const index = catalog.getIndex();
		const { sectionKey } = request.params;
		const directory = index.directoriesById.get(getQueryText(request, "parent") ?? sectionKey);
		const items = directory ? [...directory.children, ...directory.tracks] : [];
		sendPage(request, response, items, (item) =>
			"tags" in item
				? describeTrack(item, index)
				: { key: `/library/sections/${sectionKey}/folder?parent=${item.id}`, title: item.name },
		);
	});
	return router;
}

function createContentRouter(catalog: FakeCatalog): Router {
	const router = Router();
	router.param("trackId", (_request, response, next, trackId) => {
		response.locals.track = catalog.getIndex().tracksById.get(trackId);
		return response.locals.track ? next() : response.sendStatus(404);
	});
	router.get("/library/metadata/:trackId", (request, response) => {
		const Metadata = [describeTrack(response.locals.track, catalog.getIndex(), true)];
		sendContainer(request, response, { size: 1, Metadata });
	});
	router.get("/library/parts/:trackId/:changeStamp/:fileName", (request, response) =>
		sendContent(request, response, response.locals.track),
	);
	router.get("/library/streams/:trackId", (request, response) =>
		sendContainer(request, response, describeLyrics(response.locals.track.lyricsText ?? "")),
	);
	router.get("/photo/\\:/transcode", (request, response) => {
		if (!request.query.width || !request.query.height) {
			return response.sendStatus(400);
		}
		const { albumsById, tracksById } = catalog.getIndex();
		const id = getMetadataId(request, "url");
		const cover = (albumsById.get(id) ?? tracksById.get(id))?.cover;
		return cover ? sendCover(response, cover) : response.sendStatus(404);
	});
	router.get("/music/\\:/transcode/universal/start.mp3", (request, response) => {
		const track = catalog.getIndex().tracksById.get(getMetadataId(request, "path"));
		const profile = getPlexValue(request, "X-Plex-Client-Profile-Extra");
		if (!track || request.query.protocol !== "http" || !profile?.includes("container=mp3")) {
			return response.sendStatus(400);
		}
		return sendTranscode(response, track.bytes, {
			bitrateKbps: Number(request.query.musicBitrate ?? 192),
			startSeconds: Number(request.query.offset ?? 0),
		});
	});
	return router;
}

export function createFakePlex({ library, login }: FakeProviderOptions): FakePlex {
	const catalog = new FakeCatalog(library);
	const plexTv = new FakePlexTv(login);
	const router = Router();
	router.get("/identity", (request, response) =>
		sendContainer(request, response, { claimed: true, machineIdentifier: MACHINE_IDENTIFIER }),
	);
	router.use((request, response, next) =>
		plexTv.serverTokens.isTokenValid(getPlexValue(request, "X-Plex-Token"))
			? next()
			: response.status(401).send("<html><body><h1>401 Unauthorized</h1></body></html>"),
	);
	router.use("/library/sections", createSectionsRouter(catalog));
	router.use(createContentRouter(catalog));
	return {
		routers: { plex: router, "plex.tv": plexTv.router },
		plexTv,
		// A token lasts until it is revoked.
		expireTokens: () => undefined,
		revokeAccess: () => plexTv.revokeTokens(),
	};
}
