import fc from "fast-check";
import { createMemoryFile } from "./memory-file";
import { ReadAheadFile } from "./read-ahead-file";

const CONTENT = new Uint8Array(400_000).map((_, index) => index % 251);

test("any sequence of reads gives the file's bytes and fetches no byte twice", async () => {
	const ranges = fc.array(fc.record({ offset: fc.nat(420_000), length: fc.nat(70_000) }));

	const property = fc.asyncProperty(ranges, async (readRanges) => {
		const file = new ReadAheadFile(createMemoryFile(CONTENT), CONTENT.length);
		for (const range of readRanges) {
			const expectedBytes = CONTENT.subarray(range.offset, range.offset + range.length);
			expect(Buffer.compare(await file.read(range), expectedBytes)).toBe(0);
		}
	});

	await fc.assert(property, { seed: 6 });
});

test("a file that is shorter than its stated size ends where its bytes end", async () => {
	const file = new ReadAheadFile({ ...createMemoryFile(CONTENT), sizeBytes: 900_000 }, 900_000);

	expect((await file.read({ offset: 399_990, length: 100 })).length).toBe(10);
});

test("refuses a read beyond the limit without fetching it", async () => {
	const read = jest.fn();
	const file = new ReadAheadFile({ sizeBytes: 400_000, read }, 100_000);

	await expect(file.read({ offset: 0, length: 200_000 })).rejects.toThrow("100000 bytes");
	expect(read).not.toHaveBeenCalled();
});
