import type { ScanDirectory, SourceDirectory } from "../models/source";

/** A directory's ancestors from the top, ending with the directory itself. */
export type DirectoryChain = [...SourceDirectory[], SourceDirectory];

function isDescendant(candidate: SourceDirectory, directory: SourceDirectory): boolean {
	// A drive's top directory has the empty path.
	const pathPrefix = directory.path === "" ? "" : `${directory.path}/`;
	return candidate.id !== directory.id && candidate.path.startsWith(pathPrefix);
}

function getLastDirectory(chain: DirectoryChain): SourceDirectory {
	return chain[chain.length - 1] as SourceDirectory;
}

/** The nearest choice decides, and a directory under no choice is excluded. */
function isIncluded(choices: ScanDirectory[], chain: SourceDirectory[]): boolean {
	return chain.reduce(
		(isParentIncluded, { id }) =>
			choices.find((choice) => choice.id === id)?.isIncluded ?? isParentIncluded,
		false,
	);
}

/** "mixed" means that a descendant has the opposite choice. */
export function getInclusionState(
	choices: ScanDirectory[],
	chain: DirectoryChain,
): boolean | "mixed" {
	const isDirectoryIncluded = isIncluded(choices, chain);
	const hasException = choices.some(
		(choice) =>
			choice.isIncluded !== isDirectoryIncluded && isDescendant(choice, getLastDirectory(chain)),
	);
	return hasException ? "mixed" : isDirectoryIncluded;
}

/** Applies `shouldInclude` to the directory and all its descendants. */
export function setInclusion(
	choices: ScanDirectory[],
	chain: DirectoryChain,
	shouldInclude: boolean,
): ScanDirectory[] {
	const directory = getLastDirectory(chain);
	const otherChoices = choices.filter(
		(choice) => choice.id !== directory.id && !isDescendant(choice, directory),
	);
	// A top directory keeps its choice, so that an excluded default is not included again.
	const isInherited = chain.length > 1 && isIncluded(otherChoices, chain) === shouldInclude;
	return isInherited
		? otherChoices
		: [...otherChoices, { ...directory, isIncluded: shouldInclude }];
}
