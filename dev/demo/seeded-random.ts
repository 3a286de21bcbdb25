import { createHash } from "node:crypto";

/** The same `seed` gives the same sequence, so that regenerated files stay unchanged. */
export class SeededRandom {
	private drawCount = 0;

	constructor(private readonly seed: string) {}

	getNumber(min = 0, max = 1): number {
		const digest = createHash("sha1")
			.update(`${this.seed}:${this.drawCount++}`)
			.digest();
		return min + (digest.readUInt32BE() / 2 ** 32) * (max - min);
	}

	pickItem<Item>(items: readonly Item[]): Item {
		return items[Math.floor(this.getNumber(0, items.length))] as Item;
	}
}
