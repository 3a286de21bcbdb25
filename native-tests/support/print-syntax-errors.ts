import { readFileSync } from "node:fs";
import { Language, type Node, Parser } from "web-tree-sitter";

function listErrorLines(node: Node | null): number[] {
	if (node?.isError || node?.isMissing) {
		return [node.startPosition.row + 1];
	}
	if (!node?.hasError) {
		return [];
	}
	const childLines = node.children.flatMap(listErrorLines);
	// A missing hidden token, such as a statement separator, has no node.
	return childLines.length > 0 ? childLines : [node.startPosition.row + 1];
}

function loadLanguage(name: string): Promise<Language> {
	return Language.load(require.resolve(`tree-sitter-wasms/out/tree-sitter-${name}.wasm`));
}

async function printSyntaxErrors(paths: string[]): Promise<void> {
	await Parser.init();
	const parser = new Parser();
	const kotlin = await loadLanguage("kotlin");
	const swift = await loadLanguage("swift");
	const errors = paths.flatMap((path) => {
		parser.setLanguage(path.endsWith(".kt") ? kotlin : swift);
		const tree = parser.parse(readFileSync(path, "utf8"));
		return listErrorLines(tree?.rootNode ?? null).map((line) => `${path}:${line}`);
	});
	console.log(JSON.stringify(errors));
}

void printSyntaxErrors(process.argv.slice(2));
