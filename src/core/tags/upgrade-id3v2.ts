import { textEncode } from "@borewit/text-codec";
import { concatBytes } from "@noble/hashes/utils";
import { encodeInteger, readAscii } from "./bytes";
import {
	ID3_HEADER_LENGTH,
	ID3_UNSYNCHRONISATION_FLAG,
	type Id3Header,
	listId3Frames,
	readId3Header,
} from "./id3-layout";
import { createMemoryFile } from "./memory-file";

/** Each ID3v2.2 frame id with the ID3v2.3 id of the same content, iTunes' own frames included. */
const FRAME_ID_PAIRS = `BUF:RBUF CNT:PCNT COM:COMM CRA:AENC EQU:EQUA ETC:ETCO GEO:GEOB GP1:GRP1
	IPL:IPLS MCI:MCDI MLL:MLLT MVI:MVIN MVN:MVNM PCS:PCST PIC:APIC POP:POPM REV:RVRB RVA:RVAD SLT:SYLT
	STC:SYTC TAL:TALB TBP:TBPM TCM:TCOM TCO:TCON TCP:TCMP TCR:TCOP TCT:TCAT TDA:TDAT TDR:TDRL TDS:TDES
	TDY:TDLY TEN:TENC TFT:TFLT TID:TGID TIM:TIME TKE:TKEY TLA:TLAN TLE:TLEN TMT:TMED TOA:TOPE TOF:TOFN
	TOL:TOLY TOR:TORY TOT:TOAL TP1:TPE1 TP2:TPE2 TP3:TPE3 TP4:TPE4 TPA:TPOS TPB:TPUB TRC:TSRC TRD:TRDA
	TRK:TRCK TS2:TSO2 TSA:TSOA TSC:TSOC TSI:TSIZ TSP:TSOP TSS:TSSE TST:TSOT TT1:TIT1 TT2:TIT2 TT3:TIT3
	TXT:TEXT TXX:TXXX TYE:TYER UFI:UFID ULT:USLT WAF:WOAF WAR:WOAR WAS:WOAS WCM:WCOM WCP:WCOP WFD:WFED
	WPB:WPUB WXX:WXXX`;
const UPGRADED_FRAME_IDS = new Map(
	FRAME_ID_PAIRS.split(/\s+/).map((pair) => [pair.slice(0, 3), pair.slice(4)]),
);

/**
 * Rewrites an ID3v2.2 or unsynchronised ID3v2.3 tag as plain ID3v2.3, frame by frame.
 * music-metadata can only replace such a tag, which drops frames. Other files are returned as is.
 */
export async function upgradeId3v2(bytes: Uint8Array): Promise<Uint8Array> {
	const header = await readId3Header(createMemoryFile(bytes));
	if (!header || header.majorVersion > 3) {
		return bytes;
	}
	if (header.flags & ID3_UNSYNCHRONISATION_FLAG) {
		const body = bytes
			.subarray(ID3_HEADER_LENGTH, header.endOffset)
			.filter((byte, index, all) => byte !== 0 || all[index - 1] !== 0xff);
		const flags = header.flags & ~ID3_UNSYNCHRONISATION_FLAG;
		return upgradeId3v2(replaceTag(bytes, { ...header, flags }, body));
	}
	return header.majorVersion === 2 ? upgradeFrames(bytes, header) : bytes;
}

async function upgradeFrames(bytes: Uint8Array, header: Id3Header): Promise<Uint8Array> {
	const frames = await listId3Frames(createMemoryFile(bytes), header);
	const lastBody = frames.at(-1)?.body ?? { offset: ID3_HEADER_LENGTH, length: 0 };
	const padding = bytes.subarray(lastBody.offset + lastBody.length, header.endOffset);
	if (padding.some((byte) => byte !== 0)) {
		throw new Error("The ID3v2.2 tag has data after its last valid frame.");
	}
	const upgradedFrames = frames.map(({ id, body: { offset, length } }) => {
		const upgradedId = UPGRADED_FRAME_IDS.get(id);
		if (upgradedId === undefined) {
			throw new Error(`The ID3v2.2 frame "${id}" has no ID3v2.3 equivalent.`);
		}
		const storedBody = bytes.subarray(offset, offset + length);
		const body = id === "PIC" ? upgradePicture(storedBody) : storedBody;
		return concatBytes(
			textEncode(upgradedId),
			encodeInteger(body.length, 4),
			new Uint8Array(2),
			body,
		);
	});
	return replaceTag(bytes, { ...header, majorVersion: 3 }, concatBytes(...upgradedFrames));
}

/** ID3v2.2 names the image format with three letters, where ID3v2.3 has a MIME type. */
function upgradePicture(body: Uint8Array): Uint8Array {
	const subtype = readAscii(body, 1, 3).toLowerCase().replace("jpg", "jpeg");
	return concatBytes(body.subarray(0, 1), textEncode(`image/${subtype}\0`), body.subarray(4));
}

function replaceTag(bytes: Uint8Array, header: Id3Header, body: Uint8Array): Uint8Array {
	return concatBytes(
		textEncode("ID3"),
		Uint8Array.of(header.majorVersion, 0, header.flags),
		encodeInteger(body.length, 4, 7),
		body,
		bytes.subarray(header.endOffset),
	);
}
