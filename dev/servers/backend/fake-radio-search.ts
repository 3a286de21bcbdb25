import { Router } from "express";
import type { ApiSchemas } from "~/core/api/api-client";

/** The server's `GET /radio/search`, over `stations`. */
export function createFakeRadioSearch(stations: ApiSchemas["StationDto"][]): Router {
	return Router().get("/radio/search", (request, response) => {
		const query = String(request.query.q).toLowerCase();
		response.json(stations.filter(({ name }) => name.toLowerCase().includes(query)));
	});
}
