import type { CloudProvider } from "~/core/models/source";
import type { FakeProvider, FakeProviderOptions } from "../fake-provider";
import { createFakeBox } from "./fake-box";
import { createFakeDropbox } from "./fake-dropbox";
import { createFakeGoogleDrive } from "./fake-google-drive";
import { createFakeOneDrive } from "./fake-one-drive";
import { createFakePCloud } from "./fake-pcloud";

export const FAKE_CLOUD_DRIVES: Record<
	CloudProvider,
	(options: FakeProviderOptions) => FakeProvider
> = {
	googleDrive: createFakeGoogleDrive,
	dropbox: createFakeDropbox,
	oneDrive: createFakeOneDrive,
	box: createFakeBox,
	pCloud: createFakePCloud,
};
