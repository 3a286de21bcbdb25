import { describe, expect, it } from "@jest/globals";
import { parseServerAddress } from "./server-address";

describe("parseServerAddress", () => {
	it.each([
		[" NAS.local:4533/music/ ", ["https://nas.local:4533", "http://nas.local:4533"]],
		["nas.local", ["https://nas.local", "http://nas.local", "http://nas.local:8096"]],
		["nas.local:443", ["https://nas.local", "http://nas.local:443"]],
		["[::1]:4533", ["https://[::1]:4533", "http://[::1]:4533"]],
		["HTTPS://nas.local", ["https://nas.local"]],
		["http://name:secret@nas.local", ["http://nas.local"]],
	])("tries %j at the origins %j", (address, origins) => {
		expect(parseServerAddress(address, 8096).origins).toEqual(origins);
	});

	it.each([
		["nas.local/", [""]],
		["nas.local/Music//", ["/Music"]],
		["nas.local/web/index.html#/home", ["", "/web"]],
		["nas.local/music/app/#/album?sort=name", ["/music", "/music/app"]],
		["nas.local/airsonic/index.view", ["/airsonic"]],
		["nas.local/rest/ping.view?u=name", ["", "/rest"]],
	])("tries %j at the paths %j", (address, paths) => {
		expect(parseServerAddress(address, 8096).paths).toEqual(paths);
	});

	it.each(["", "  ", "my server", "ftp://nas.local", "http://", "nas.local:99999"])(
		"refuses %j",
		(address) => {
			expect(() => parseServerAddress(address, 8096)).toThrow('"invalidAddress"');
		},
	);
});
