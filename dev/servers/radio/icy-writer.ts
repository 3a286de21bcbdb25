export const METADATA_INTERVAL_BYTES = 1024;
const BLOCK_UNIT_BYTES = 16;

export interface IcyFields {
	title: string;
	url?: string;
	encoding?: "utf8" | "latin1";
}

/** A length byte, then the NUL-padded fields. Quotes are not escaped, as on real stations. */
function encodeIcyBlock({ title, url = "", encoding = "utf8" }: IcyFields): Buffer {
	const text = Buffer.from(`StreamTitle='${title}';StreamUrl='${url}';`, encoding);
	const unitCount = Math.ceil(text.length / BLOCK_UNIT_BYTES);
	return Buffer.concat([Buffer.of(unitCount), text], 1 + unitCount * BLOCK_UNIT_BYTES);
}

/** Inserts a metadata block after every METADATA_INTERVAL_BYTES of one connection's audio. */
export class IcyWriter {
	private pendingAudio = Buffer.alloc(0);
	private sentBlock: Buffer = Buffer.alloc(0);

	interleave(audio: Buffer, fields: IcyFields): Buffer {
		const block = encodeIcyBlock(fields);
		const chunks: Buffer[] = [];
		this.pendingAudio = Buffer.concat([this.pendingAudio, audio]);
		while (this.pendingAudio.length >= METADATA_INTERVAL_BYTES) {
			chunks.push(this.pendingAudio.subarray(0, METADATA_INTERVAL_BYTES));
			// A length of zero means that the fields are unchanged.
			chunks.push(block.equals(this.sentBlock) ? Buffer.of(0) : block);
			this.sentBlock = block;
			this.pendingAudio = this.pendingAudio.subarray(METADATA_INTERVAL_BYTES);
		}
		return Buffer.concat(chunks);
	}
}
