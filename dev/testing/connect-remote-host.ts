import type { Services } from "~/core/create-services";
import { startRemoteControl } from "~/core/remote-control/start-remote-control";
import { createRemoteLabels } from "~/native/remote/remote-labels";
import { FakeRemoteHost } from "../fakes/fake-remote-host";

export function connectRemoteHost(services: Services | Promise<Services>): FakeRemoteHost {
	const host = new FakeRemoteHost();
	startRemoteControl(host, Promise.resolve(services), createRemoteLabels());
	return host;
}
