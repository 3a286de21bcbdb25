import { createHash } from "node:crypto";
import { getFileName, getParentPath } from "~/core/utilities/paths";
import type { FakeFile, FakeLibrary } from "../fake-library";

/** Not 0, which a file may have as its id. */
export const ROOT_ID = -1;
/** Small, so that the demo library already needs several pages. */
const MIN_PAGE_SIZE = 3;
/** Pages grow with the directory, so that thousands of files take few requests. */
const MAX_PAGE_COUNT = 10;

export interface FakeNode {
	id: number;
	name: string;
	path: string;
	/** Null for a directory. */
	file: FakeFile | null;
	children: FakeNode[];
}

export interface FakePage {
	nodes: FakeNode[];
	nextOffset: number | null;
}

/** Returns a 48-bit number that is the same on every run. */
export function deriveNumericId(text: string): number {
	return createHash("sha256").update(text).digest().readUIntBE(0, 6);
}

export function getPage(directory: FakeNode, offset: number, limit: number): FakePage {
	const childCount = directory.children.length;
	const pageSize = Math.min(limit, Math.max(MIN_PAGE_SIZE, Math.ceil(childCount / MAX_PAGE_COUNT)));
	const endOffset = offset + pageSize;
	return {
		nodes: directory.children.slice(offset, endOffset),
		nextOffset: endOffset < childCount ? endOffset : null,
	};
}

/** A library's flat file list as directories and files with ids. */
export class FakeFileTree {
	private readonly nodesById = new Map<number, FakeNode>();
	private readonly directoriesByPath = new Map<string, FakeNode>();
	private fileNodes: FakeNode[] = [];

	constructor(private readonly library: FakeLibrary) {
		this.rebuildIndex();
	}

	findNode(id: number): FakeNode | undefined {
		if (this.isIndexStale()) {
			this.rebuildIndex();
		}
		return this.nodesById.get(id);
	}

	private isIndexStale(): boolean {
		const { files } = this.library;
		return (
			files.length !== this.fileNodes.length ||
			this.fileNodes.some(
				({ file, id, path }, index) =>
					file !== files[index] || file.id !== id || file.path !== path,
			)
		);
	}

	private rebuildIndex(): void {
		this.nodesById.clear();
		this.directoriesByPath.clear();
		this.ensureDirectory("");
		this.fileNodes = this.library.files.map((file) => this.addNode(file.id, file.path, file));
	}

	private ensureDirectory(path: string): FakeNode {
		let directory = this.directoriesByPath.get(path);
		if (directory === undefined) {
			directory = this.addNode(path === "" ? ROOT_ID : deriveNumericId(path), path, null);
			this.directoriesByPath.set(path, directory);
		}
		return directory;
	}

	private addNode(id: number, path: string, file: FakeFile | null): FakeNode {
		const node: FakeNode = { id, name: getFileName(path), path, file, children: [] };
		this.nodesById.set(id, node);
		if (path !== "") {
			this.ensureDirectory(getParentPath(path)).children.push(node);
		}
		return node;
	}
}
