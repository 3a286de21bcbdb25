import { randomBytes } from "node:crypto";
import { afterEach, beforeEach, jest } from "@jest/globals";
import axios from "axios";
import type { RequestHandler } from "express";
import type { CloudProvider } from "~/core/models/source";
import type { TrackLocator } from "~/core/models/track";
import type { CloudDriver } from "~/core/sources/cloud/cloud-drive";
import { CLOUD_DRIVES, createCloudApi } from "~/core/sources/cloud/cloud-drives";
import type { CloudPlatform } from "~/core/sources/cloud/oauth/oauth-flow";
import { signInToCloudDrive } from "~/core/sources/cloud/sign-in-to-cloud-drive";
import type { DirectoryEntry } from "~/core/sources/file-tree/file-tree-driver";
import type { CredentialStore } from "~/core/sources/source-client";
import { createDevConfiguration } from "../../fakes/create-dev-configuration";
import { FakeClock } from "../../fakes/fake-clock";
import { FakeOAuthBrowser } from "../../node/fake-oauth-browser";
import { FakeProvidersServer, type RecordedRequest } from "../fake-providers-server";

export interface ConnectedDrive {
	driver: CloudDriver;
	credentialStore: CredentialStore;
	listRoot(): Promise<DirectoryEntry[]>;
	/** Creates a driver that has only the stored credential, as after a relaunch. */
	recreateDriver(): CloudDriver;
}

export function createLocator(remoteId: string): TrackLocator {
	return { remoteId, contentId: null, format: "mp3", sizeBytes: null };
}

/** The fake providers and the part of the platform that cloud drives use, without a database. */
export class CloudFixture {
	readonly browser = new FakeOAuthBrowser();
	readonly clock = new FakeClock();
	readonly platform: CloudPlatform;

	constructor(readonly server: FakeProvidersServer) {
		this.clock.skipDelays();
		this.platform = {
			configuration: createDevConfiguration({
				fakeProvidersUrl: server.url,
				apiUrl: null,
				redirectUri: "tunebrook://oauth/redirect",
			}),
			httpClient: axios.create({ proxy: false }),
			clock: this.clock,
			randomSource: { getRandomBytes: (byteCount) => randomBytes(byteCount) },
			oauthBrowser: this.browser,
		};
	}

	/** Signs in to a drive whose files hold their own path, and have the ids 1, 2 and so on. */
	async connect(provider: CloudProvider, paths = ["song.mp3"]): Promise<ConnectedDrive> {
		this.server.getLibrary(provider).files = paths.map((path, index) => ({
			id: index + 1,
			path,
			bytes: new TextEncoder().encode(path),
			modifiedAt: Date.UTC(2024, 0, 2),
		}));
		let credential = (await signInToCloudDrive(provider, this.platform))?.credential ?? "";
		const credentialStore: CredentialStore = {
			read: async () => credential,
			write: async (renewedCredential) => {
				credential = renewedCredential;
			},
		};
		const drive = CLOUD_DRIVES[provider];
		const recreateDriver = (): CloudDriver =>
			drive.createDriver(createCloudApi(provider, this.platform, credentialStore));
		const driver = recreateDriver();
		this.server.requests.length = 0;
		const listRoot = (): Promise<DirectoryEntry[]> => driver.listEntries(drive.rootDirectoryId);
		return { driver, credentialStore, listRoot, recreateDriver };
	}

	/** Answers the next request whose URL contains `urlPart`. */
	interceptOnce(urlPart: string, handleRequest: RequestHandler): void {
		this.server.interceptor = (request, response, next) => {
			if (!request.url.includes(urlPart)) {
				return next();
			}
			this.server.interceptor = null;
			return handleRequest(request, response, next);
		};
	}

	respondOnce(urlPart: string, status: number, body: object): void {
		this.interceptOnce(urlPart, (_request, response) => {
			response.status(status).json(body);
		});
	}

	findRequests(urlPart: string): RecordedRequest[] {
		return this.server.requests.filter((request) => request.url.includes(urlPart));
	}

	/** Changes the URL that the consent page redirects to, before the app receives it. */
	rewriteRedirect(rewriteUrl: (redirectUrl: string) => string): void {
		this.platform.oauthBrowser = {
			authorize: async (authorizationUrl, redirectUri) =>
				rewriteUrl((await this.browser.authorize(authorizationUrl, redirectUri)) ?? ""),
		};
	}
}

/** Returns a getter for a fixture that is new in each test. */
export function useCloudFixture(): () => CloudFixture {
	let fixture: CloudFixture;
	jest.setTimeout(60_000);
	beforeEach(async () => {
		fixture = new CloudFixture(await FakeProvidersServer.start());
	});
	afterEach(() => fixture.server.close());
	return () => fixture;
}
