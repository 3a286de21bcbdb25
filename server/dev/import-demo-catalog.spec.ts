import { parseFile } from "music-metadata";
import { expect, it } from "vitest";
import { findSourceFiles } from "../src/catalog/import/find-source-files.js";
import { runFfmpeg } from "../test/run-ffmpeg.js";
import { useTestServer } from "../test/use-test-server.js";
import { DEMO_CATALOG_DIRECTORY, importDemoCatalog } from "./import-demo-catalog.js";

const server = useTestServer();

it("makes each demo recording identifiable as itself only", async () => {
	await importDemoCatalog(server.app);
	const { sources } = await findSourceFiles(DEMO_CATALOG_DIRECTORY);
	expect(sources).not.toHaveLength(0);
	for (const { audioPath } of sources) {
		const excerpt = await runFfmpeg("-ss", "1.3", "-t", "10", "-i", audioPath, "-f", "adts", "-");
		const { body } = await server.http.post("/identify").attach("audio", excerpt, "excerpt.aac");
		const { title } = (await parseFile(audioPath)).common;
		const accepted = body.matches.filter(
			(match: { confidence: number }) => match.confidence >= 0.5,
		);
		expect(accepted).toMatchObject([{ title }]);
	}
});
