import { isCloudProvider, type ServerProvider, type SourceDirectory } from "~/core/models/source";
import { createCloudClient } from "~/core/sources/cloud/create-cloud-client";
import { signInToCloudDrive } from "~/core/sources/cloud/sign-in-to-cloud-drive";
import { createServerClient } from "~/core/sources/media-servers/create-server-client";
import type { ServerLogin } from "~/core/sources/media-servers/server-login";
import { signInToServer } from "~/core/sources/media-servers/sign-in-to-server";
import type {
	ListedTrack,
	ListingOptions,
	ListingPage,
	SourceClient,
	SourceConnection,
	StreamRequest,
} from "~/core/sources/source-client";
import { getFileName } from "~/core/utilities/paths";
import type { TestDevice } from "../../testing/test-device";
import type { FakeFile } from "../fake-library";
import type { RemoteProvider } from "../fake-providers-server";

export function signInToFakeServer(
	device: TestDevice,
	provider: ServerProvider,
	changes: Partial<ServerLogin> = {},
): Promise<SourceConnection> {
	const { url, login } = device.server;
	const address = `${url}/${provider}`;
	const serverLogin = { address, ...login, isPlainPasswordAllowed: true, ...changes };
	return signInToServer(provider, serverLogin, device.createPlatform());
}

/** A source client on its own, without the services around it. */
export class ClientFixture {
	readonly client: SourceClient;

	constructor(device: TestDevice, { provider, baseUrl, credential }: SourceConnection) {
		let storedCredential = credential;
		const credentialStore = {
			read: async (): Promise<string> => storedCredential,
			write: async (renewedCredential: string): Promise<void> => {
				storedCredential = renewedCredential;
			},
		};
		const context = { platform: device.createPlatform(), baseUrl, credentialStore };
		this.client = isCloudProvider(provider)
			? createCloudClient(provider, context)
			: createServerClient(provider, context);
	}

	/** Signs in to a fake provider that holds `files`. Retry delays are skipped. */
	static async connect(
		device: TestDevice,
		provider: RemoteProvider,
		files: FakeFile[],
	): Promise<ClientFixture> {
		device.clock.skipDelays();
		device.server.getLibrary(provider).files = files;
		const connection = isCloudProvider(provider)
			? await signInToCloudDrive(provider, device.createPlatform())
			: await signInToFakeServer(device, provider);
		if (!connection) {
			throw new Error(`The sign-in to provider "${provider}" was cancelled.`);
		}
		return new ClientFixture(device, connection);
	}

	/** Descends from the top directories to `path`. A cloud drive's root has the empty path. */
	async findDirectory(
		path: string,
		parent: SourceDirectory | null = null,
	): Promise<SourceDirectory> {
		const children = await this.client.listDirectories(parent);
		const child = children.find(
			(candidate) => candidate.path === "" || `${path}/`.startsWith(`${candidate.path}/`),
		);
		if (!child) {
			throw new Error(`The source lists no directory at path "${path}".`);
		}
		return child.path === path ? child : this.findDirectory(path, child);
	}

	async listPages(
		directory: SourceDirectory,
		{
			excludedDirectories = [],
			signal = new AbortController().signal,
		}: Partial<ListingOptions> = {},
	): Promise<ListingPage[]> {
		const pages: ListingPage[] = [];
		for await (const page of this.client.listTracks(directory, { excludedDirectories, signal })) {
			pages.push(page);
		}
		return pages;
	}

	async listTracks(path: string, excludedPaths: string[] = []): Promise<ListedTrack[]> {
		const excludedDirectories = await Promise.all(
			excludedPaths.map((excludedPath) => this.findDirectory(excludedPath)),
		);
		const pages = await this.listPages(await this.findDirectory(path), { excludedDirectories });
		return pages.flatMap((page) => page.tracks);
	}

	/** Finds a track below the directory "Music". */
	async findTrack(fileName: string): Promise<ListedTrack> {
		const track = (await this.listTracks("Music")).find(
			({ path }) => getFileName(path) === fileName,
		);
		if (!track) {
			throw new Error(`The source lists no track with the file name "${fileName}".`);
		}
		return track;
	}
}

export async function fetchStream(
	device: TestDevice,
	request: StreamRequest,
	headers: Record<string, string> = {},
): Promise<{ status: number; bytes: Buffer }> {
	const { status, data } = await device.httpClient.get<ArrayBuffer>(request.url, {
		headers: { ...request.headers, ...headers },
		responseType: "arraybuffer",
	});
	return { status, bytes: Buffer.from(data) };
}

/** Copies `file` into "Music/Many", under new ids. */
export function createFileCopies(file: FakeFile, copyCount: number): FakeFile[] {
	return Array.from({ length: copyCount }, (_, index) => ({
		...file,
		id: 1_000_000 + index,
		path: `Music/Many/${index}.mp3`,
	}));
}
