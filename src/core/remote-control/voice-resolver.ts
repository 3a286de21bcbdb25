import { parseSearchWords } from "../library/search-text";
import { createItem } from "./browse-items";
import { isOffline, type RemoteDependencies } from "./dependencies";
import { type Candidate, findCandidates } from "./find-candidates";
import { formatMediaId, parseMediaId } from "./media-node";
import {
	type Interpretation,
	type ParsedVoiceRequest,
	parseVoiceRequest,
} from "./parse-voice-request";
import type { BrowseItem, VoiceRequest } from "./protocol";
import { RemoteError } from "./remote-labels";

const MAX_QUERY_LENGTH = 200;
const SEARCH_OPTIONS = { limit: 50, nodeType: "tracks" } as const;

const NO_MATCH_SCORE = 0;
const WORDS_WITH_ARTIST_SCORE = 1;
const WORDS_SCORE = 2;
const EXACT_SCORE = 4;
/** An assistant's guess at the kind can be wrong, so it only decides between equal matches. */
const KIND_BONUS = 0.5;

type SearchCache = Map<string, Promise<Candidate[]>>;

interface Match {
	item: BrowseItem;
	isShuffled: boolean;
	score: number;
}

function shuffleItem(item: BrowseItem): BrowseItem {
	const node = parseMediaId(item.mediaId);
	return node.type === "tracks"
		? { ...item, mediaId: formatMediaId({ ...node, isShuffled: true }) }
		: item;
}

/** Turns a spoken request into one playable item. */
export class VoiceResolver {
	constructor(private readonly dependencies: RemoteDependencies) {}

	/** Rejects with RemoteError when nothing matches. */
	async resolve(request: VoiceRequest): Promise<BrowseItem> {
		const query = request.query.slice(0, MAX_QUERY_LENGTH).trim();
		const artist = request.artist?.slice(0, MAX_QUERY_LENGTH);
		const parsedRequest = parseVoiceRequest(
			{ ...request, query, artist },
			this.dependencies.labels.vocabulary,
		);
		const collectionItem = this.createCollectionItem(parsedRequest);
		if (collectionItem && !request.kind) {
			return collectionItem;
		}
		const match = await this.findBestMatch(parsedRequest.interpretations);
		const item = match && match.score >= EXACT_SCORE ? match.item : (collectionItem ?? match?.item);
		if (!item) {
			const code = isOffline(this.dependencies) ? "noOfflineMatch" : "noMatch";
			throw new RemoteError(code, query || artist);
		}
		return item;
	}

	private createCollectionItem(request: ParsedVoiceRequest): BrowseItem | null {
		const { labels } = this.dependencies;
		const { collectionKind, isShuffled } = request;
		if (collectionKind === null) {
			return null;
		}
		const kind = collectionKind === "anyMusic" ? "songs" : collectionKind;
		const shouldResume = kind === "songs" && !isShuffled;
		return createItem(
			shouldResume ? { type: "resume" } : { type: "tracks", collection: { kind }, isShuffled },
			labels.getListTitle(kind),
		);
	}

	/** Between equal scores, the earlier interpretation and the earlier candidate win. */
	private async findBestMatch(interpretations: Interpretation[]): Promise<Match | undefined> {
		const sharedCandidates = await this.searchSharedKeywords(interpretations);
		const searches: SearchCache = new Map();
		const matches: Match[] = [];
		for (const interpretation of interpretations) {
			const candidates = sharedCandidates ?? (await this.listCandidates(interpretation, searches));
			for (const candidate of candidates) {
				const score = this.scoreCandidate(candidate, interpretation);
				matches.push({ item: candidate.item, isShuffled: interpretation.isShuffled, score });
			}
			if (matches.some(({ score }) => score >= EXACT_SCORE)) {
				break;
			}
		}
		const bestScore = Math.max(WORDS_WITH_ARTIST_SCORE, ...matches.map(({ score }) => score));
		const match = matches.find(({ score }) => score === bestScore);
		return match?.isShuffled ? { ...match, item: shuffleItem(match.item) } : match;
	}

	/**
	 * A search reads the whole library, and the keywords that all interpretations share find every
	 * match of each. Returns null when there are no such keywords, or when their results overflow.
	 */
	private async searchSharedKeywords(
		interpretations: Interpretation[],
	): Promise<Candidate[] | null> {
		const [firstKeywords = [], ...otherKeywords] = interpretations.map(({ name, artist }) =>
			this.listKeywords(`${name} ${artist}`),
		);
		const query = firstKeywords
			.filter((word) => otherKeywords.every((keywords) => keywords.includes(word)))
			.join(" ");
		const candidates = await findCandidates(this.dependencies, query, SEARCH_OPTIONS);
		return query !== "" && candidates.length < SEARCH_OPTIONS.limit ? candidates : null;
	}

	/** Omits the stop words, since "and" can be "&" in a name, unless the results then overflow. */
	private async listCandidates(
		{ name, artist }: Interpretation,
		searches: SearchCache,
	): Promise<Candidate[]> {
		const runSearch = (query: string): Promise<Candidate[]> => {
			const search =
				searches.get(query) ?? findCandidates(this.dependencies, query, SEARCH_OPTIONS);
			searches.set(query, search);
			return search;
		};
		const text = `${name} ${artist}`.trim();
		const candidates = await runSearch(this.listKeywords(text).join(" "));
		return candidates.length < SEARCH_OPTIONS.limit
			? candidates
			: [...(await runSearch(text)), ...candidates];
	}

	private scoreCandidate(candidate: Candidate, interpretation: Interpretation): number {
		const score = this.scoreNames(candidate, interpretation);
		const hasRequestedKind = score > NO_MATCH_SCORE && candidate.kind === interpretation.kind;
		return hasRequestedKind ? score + KIND_BONUS : score;
	}

	/** Compares whole words: the library's search also finds "Heart" for "art". */
	private scoreNames({ item, artist }: Candidate, interpretation: Interpretation): number {
		if (!this.containsWords(artist ?? "", interpretation.artist)) {
			return NO_MATCH_SCORE;
		}
		if (this.joinKeywords(item.title) === this.joinKeywords(interpretation.name)) {
			return EXACT_SCORE;
		}
		if (this.containsWords(item.title, interpretation.name)) {
			return WORDS_SCORE;
		}
		return this.containsWords(`${item.title} ${artist ?? ""}`, interpretation.name)
			? WORDS_WITH_ARTIST_SCORE
			: NO_MATCH_SCORE;
	}

	private containsWords(text: string, spokenText: string): boolean {
		const words = [...parseSearchWords(text), this.joinKeywords(text)];
		return this.listKeywords(spokenText).every((word) => words.includes(word));
	}

	/** Without spaces, "AC/DC", "AC DC" and "ACDC" are equal. */
	private joinKeywords(text: string): string {
		return this.listKeywords(text).join("");
	}

	/** A name that has only stop words ("The The") keeps them. */
	private listKeywords(text: string): string[] {
		const { stopWords } = this.dependencies.labels.vocabulary;
		const words = parseSearchWords(text);
		const keywords = words.filter((word) => !stopWords.includes(word));
		return keywords.length > 0 ? keywords : words;
	}
}
